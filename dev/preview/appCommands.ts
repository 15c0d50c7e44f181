/** Commands from the control panel to the app, which runs in another frame or tab. */

const ERASE_REQUEST_KEY = 'preview.eraseAppData';

const restartChannel = new BroadcastChannel('preview.restartApp');

export function requestAppRestart(): void {
  restartChannel.postMessage(null);
}

/** The app erases its data at its next launch, when none of its writes can be in progress. */
export function requestAppDataErase(): void {
  localStorage.setItem(ERASE_REQUEST_KEY, 'true');
  requestAppRestart();
}

export async function handleAppCommands(eraseAppData: () => Promise<void>): Promise<void> {
  restartChannel.addEventListener('message', () => location.reload());
  if (localStorage.getItem(ERASE_REQUEST_KEY)) {
    await eraseAppData();
    localStorage.removeItem(ERASE_REQUEST_KEY);
  }
}
