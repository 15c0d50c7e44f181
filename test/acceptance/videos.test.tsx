import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { SAMPLE_VIDEOS } from '../fakes/sampleVideos';
import { pressButton } from '../support/deviceScreens';
import { advanceTime } from '../support/renderApp';
import { openTab, openVideos } from '../support/tabScreens';

const SAVED_LIST = 'Showing saved list';
const SAMPLE_TITLES = SAMPLE_VIDEOS.map(video => video.title);

/** In catalog order: FlashList recycles rows, so the tree does not have the order on screen. */
const getListedTitles = () => SAMPLE_TITLES.filter(title => screen.queryByText(title));

const chooseFilter = ({ user }, name) => user.press(screen.getByRole('radio', { name }));

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(500);
}

async function reopenOffline() {
  const app = await openVideos();
  await app.patchWorld({ network: 'none', isMobileDataOn: false });
  await app.restartApp();
  await openTab(app, 'Videos');
  return app;
}

describe('acceptance check 12: videos offline', () => {
  it('shows the cached list with the offline note', async () => {
    await reopenOffline();

    expect(getListedTitles()).toEqual(SAMPLE_TITLES);
    expect(screen.getByText(SAVED_LIST)).toBeOnTheScreen();
    expect(
      screen.getByText(/^From today, 12:00.PM\. Playback needs internet\.$/),
    ).toBeOnTheScreen();
  });

  it('drops the note when the internet returns', async () => {
    const app = await reopenOffline();

    await app.patchWorld({ network: 'home' });
    await advanceTime(500);

    expect(screen.queryByText(SAVED_LIST)).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('names the title, category, device and length of a video', async () => {
    await openVideos();

    const name = 'Wiring the gear switch, Installation · Announcer 500, length 0:11';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('includes the videos for all devices under a family', async () => {
    const app = await openVideos();

    await chooseFilter(app, '500');

    expect(getListedTitles()).toEqual(['Wiring the gear switch', 'Pairing a Bluetooth headset']);
  });

  it('combines the family and the category', async () => {
    const app = await openVideos();

    await chooseFilter(app, 'Radar 400');
    await chooseFilter(app, 'Installation');

    expect(getListedTitles()).toEqual(['Placing the radar unit']);
  });

  it('shows the new catalog after a pull', async () => {
    const { world } = await openVideos();
    world.vendor.videos = SAMPLE_VIDEOS.slice(0, 1);

    await pullToRefresh();

    expect(getListedTitles()).toEqual(SAMPLE_TITLES.slice(0, 1));
  });

  it('stays, marked as saved, when a refresh fails', async () => {
    const app = await openVideos();
    await app.patchWorld({ catalogFault: 'serverError' });

    await pullToRefresh();

    expect(screen.getByText(SAVED_LIST)).toBeOnTheScreen();
    expect(getListedTitles()).toEqual(SAMPLE_TITLES);
  });

  it('says how many entries could not be read', async () => {
    await openVideos({ catalogFault: 'malformedEntries' });

    expect(screen.getByText('2 videos could not be read')).toBeOnTheScreen();
  });
});

describe('without rows', () => {
  it('shows a skeleton while the first catalog loads', async () => {
    await openVideos({ catalogFault: 'timeout' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('asks for internet when offline with no cache', async () => {
    await openVideos({ network: 'none', isMobileDataOn: false });

    expect(screen.getByText('Videos need internet')).toBeOnTheScreen();
  });

  it('loads the catalog on Retry after a failure', async () => {
    const app = await openVideos({ catalogFault: 'serverError' });
    await app.patchWorld({ catalogFault: 'none' });

    await pressButton(app, 'Retry');

    expect(getListedTitles()).toEqual(SAMPLE_TITLES);
  });

  it('says that an empty catalog has no videos yet', async () => {
    await openVideos({ catalogFault: 'emptyList' });

    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    const app = await openVideos();
    app.world.vendor.videos = SAMPLE_VIDEOS.slice(0, 1);
    await pullToRefresh();
    await chooseFilter(app, 'Radar 400');

    await pressButton(app, 'Show all videos');

    expect(getListedTitles()).toEqual(SAMPLE_TITLES.slice(0, 1));
  });
});
