import { screen } from '@testing-library/react-native';
import { openDeviceHub, pressButton } from '../support/deviceScreens';
import { createPlatformPhone, renderApp } from '../support/renderApp';

async function openAboutDevice(model, options = { network: 'none', isMobileDataOn: false }) {
  const app = await renderApp(createPlatformPhone(options));
  await pressButton(app, `Connect ${model}`);
  await pressButton(app, /About this device/);
  return app;
}

describe('About This Device', () => {
  it.each(['Announcer 500', 'Announcer 1000'])('gives the facts of the %s offline', async model => {
    await openAboutDevice(model);

    for (const fact of [
      'Up to 590 ft',
      'Repeat from 560 ft until the gear is down and locked',
      'From 500 ft down to 1 ft',
      'GUMPS-style check',
      'Bluetooth or a wired headset',
      'Head-up display',
    ]) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
  });

  it('gives the facts of the annunciator offline', async () => {
    await openAboutDevice('Radar Annunciator 400');

    for (const fact of ['Up to 400 ft', 'Land and water', 'Up to four', 'Portable version']) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
  });

  it('credits the annunciator with no feature of the announcers', async () => {
    await openAboutDevice('Radar Annunciator 400');

    expect(screen.queryByText(/Head-up display|GUMPS|LiDAR/)).not.toBeOnTheScreen();
  });

  it('describes the diagram to a screen reader when opened from the Hub', async () => {
    const app = await openDeviceHub('radar400');

    await pressButton(app, /About this device/);

    expect(screen.getByRole('img', { name: /Radar range up to 400 ft/ })).toBeOnTheScreen();
  });

  it('opens Videos with its family selected', async () => {
    const app = await openAboutDevice('Announcer 500', { network: 'home' });

    await pressButton(app, 'Watch videos');

    expect(screen.getByRole('radio', { name: '500' })).toBeChecked();
  });
});
