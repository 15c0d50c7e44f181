import { fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/constants/timeouts';
import { pressButton } from '../support/deviceScreens';
import { VIDEO_TEST_ID } from '../support/nativeComponents';
import { advanceTime } from '../support/renderApp';
import { openVideos } from '../support/tabScreens';

const OFFLINE_PATCH = { network: 'none', isMobileDataOn: false } as const;
const NEEDS_INTERNET = 'Playback needs internet';
const PLAYBACK_FAILED = 'This video could not be played';

const queryPlayer = () => screen.queryByTestId(VIDEO_TEST_ID, { includeHiddenElements: true });
const querySpinner = () => screen.queryByRole('progressbar', { name: 'Loading video' });
const emitPlayerEvent = (name, event = {}) => fireEvent(queryPlayer(), name, event);

async function openPlayer(patch = {}) {
  const app = await openVideos();
  await app.patchWorld(patch);
  await pressButton(app, /Mounting the LiDAR sensor/);
  return app;
}

describe('the player', () => {
  it('streams the chosen video with controls', async () => {
    await openPlayer();

    expect(queryPlayer().props.source.uri).toMatch(/\/mounting-the-sensor\.mp4$/);
    expect(queryPlayer().props.controls).toBe(true);
  });

  it('has sound with the silent switch on', async () => {
    await openPlayer();

    expect(queryPlayer().props.ignoreSilentSwitch).toBe('ignore');
  });

  it('shows a spinner until the first frame', async () => {
    await openPlayer();
    expect(querySpinner()).toBeOnTheScreen();

    emitPlayerEvent('readyForDisplay');

    expect(querySpinner()).not.toBeOnTheScreen();
  });

  it('shows the spinner again while it buffers', async () => {
    await openPlayer();
    emitPlayerEvent('readyForDisplay');

    emitPlayerEvent('buffer', { isBuffering: true });

    expect(querySpinner()).toBeOnTheScreen();
  });

  it('stops on Close', async () => {
    const app = await openPlayer();

    await pressButton(app, 'Close video');

    expect(queryPlayer()).toBeNull();
  });

  it('resumes from the last position on Retry after an error', async () => {
    const app = await openPlayer();
    emitPlayerEvent('progress', { currentTime: 7.25 });
    emitPlayerEvent('error');

    await pressButton(app, 'Retry');

    expect(queryPlayer().props.source.startPosition).toBe(7_250);
  });

  it('reports a stream that stalls without an error', async () => {
    await openPlayer();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(PLAYBACK_FAILED)).toBeOnTheScreen();
  });

  it('does not time out while the position advances', async () => {
    await openPlayer();
    emitPlayerEvent('buffer', { isBuffering: true });

    emitPlayerEvent('progress', { currentTime: 1 });
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.queryByText(PLAYBACK_FAILED)).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('says that playback needs internet', async () => {
    await openPlayer(OFFLINE_PATCH);

    expect(screen.getByText(NEEDS_INTERNET)).toBeOnTheScreen();
  });

  it('goes on playing what is buffered', async () => {
    const app = await openPlayer();
    emitPlayerEvent('readyForDisplay');

    await app.patchWorld(OFFLINE_PATCH);

    expect(screen.queryByText(NEEDS_INTERNET)).not.toBeOnTheScreen();
  });

  it('tries a failed video again when the internet returns', async () => {
    const app = await openPlayer(OFFLINE_PATCH);
    await advanceTime(REQUEST_TIMEOUT_MS);

    await app.patchWorld({ network: 'home' });

    expect(queryPlayer()).toBeOnTheScreen();
  });
});
