import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../support/deviceScreens';
import { openLocalLogs } from '../support/logScreens';

const LONG_CONTENT = `engine start\n${'cruise at 4500 ft\n'.repeat(5_000)}last landing\n`;

async function openLogViewer(logOptions) {
  const app = await openLocalLogs([logOptions]);
  await pressButton(app, /stored_1/);
  return app;
}

describe('Log Viewer', () => {
  it.each(['N123AB · Radar Annunciator', 'Flight', '1 kB', 'RO-7K3M9Q', 'Recorded', 'Downloaded'])(
    'shows the detail %s',
    async detail => {
      await openLogViewer({ logType: 'flight', uploadState: 'uploaded', uploadRef: 'RO-7K3M9Q' });

      expect(screen.getByText(detail)).toBeOnTheScreen();
    },
  );

  it('opens at the start, in a monospaced font', async () => {
    await openLogViewer({ content: LONG_CONTENT });

    expect(screen.getByText(/engine start/)).toHaveStyle({
      fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
    });
    expect(screen.queryByText(/last landing/)).not.toBeOnTheScreen();
  });

  it('jumps to the end', async () => {
    const app = await openLogViewer({ content: LONG_CONTENT });

    await pressButton(app, 'Jump to the end');

    expect(screen.getByText(/last landing/)).toBeOnTheScreen();
  });

  it('jumps back to the start', async () => {
    const app = await openLogViewer({ content: LONG_CONTENT });
    await pressButton(app, 'Jump to the end');

    await pressButton(app, 'Jump to the start');

    expect(screen.getByText(/engine start/)).toBeOnTheScreen();
  });

  it('turns to the next page', async () => {
    const app = await openLogViewer({ content: LONG_CONTENT });

    await pressButton(app, 'Next page');

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('says that a binary file cannot be previewed', async () => {
    await openLogViewer({ logType: 'raw' });

    expect(screen.getByText('This file cannot be previewed')).toBeOnTheScreen();
  });

  it('reads again on Retry after a failed read', async () => {
    const app = await openLocalLogs([{ content: 'engine start' }]);
    app.phone.operations.failWhen('fileSystem.read');
    await pressButton(app, /stored_1/);
    app.phone.operations.clearFaults();

    await pressButton(app, 'Retry');

    expect(screen.getByText('engine start')).toBeOnTheScreen();
  });
});
