import appIconUrl from '../../../src/assets/app-icon.svg';
import { requestAppDataErase, requestAppRestart } from '../appCommands';
import { ConditionsSection } from './ConditionsSection';
import { Button } from './controls';
import { DeviceSection } from './DeviceSection';
import { FaultsSection } from './FaultsSection';
import { NetworkSection } from './NetworkSection';
import { ReceivedFirmwareSection, ReceivedUploadsSection } from './receivedSections';
import { useSimulator } from './useSimulator';

function confirmAppDataErase(): void {
  // eslint-disable-next-line no-alert -- The panel runs only in a browser.
  if (confirm("Erase the app's saved devices, logs and settings?")) {
    requestAppDataErase();
  }
}

export const ControlPanel = ({ controlBaseUrl }: { controlBaseUrl: string }) => {
  const { state, errorMessage, resetState, updateState } = useSimulator(controlBaseUrl);
  return (
    <main className="panel">
      <header className="panel-header">
        <img src={appIconUrl} alt="" width={44} height={44} />
        <div>
          <h1>Simulator</h1>
          <p className="caption">Devices, networks and the vendor</p>
        </div>
        <div className="panel-actions">
          <Button icon="power-outline" label="Restart app" onClick={requestAppRestart} />
          <Button icon="trash-outline" label="Erase app data" onClick={confirmAppDataErase} />
          <Button icon="refresh-outline" label="Reset simulator" onClick={resetState} />
        </div>
      </header>
      {errorMessage && (
        <p className="panel-error" role="alert">
          {errorMessage}
        </p>
      )}
      {state && (
        <>
          <NetworkSection state={state} updateState={updateState} />
          <div className="card-row">
            <DeviceSection state={state} updateState={updateState} />
            <ConditionsSection state={state} updateState={updateState} />
          </div>
          <FaultsSection state={state} updateState={updateState} />
          <ReceivedUploadsSection uploads={state.receivedUploads} />
          <ReceivedFirmwareSection packages={state.receivedFirmware} />
        </>
      )}
    </main>
  );
};
