import { MAX_VIDEO_COUNT } from '../../../src/constants/limits';
import type { Scenario } from '../scenario';

const LONG_TITLE =
  'Routing the wiring harness through the wing root of a high-wing amphibian without removing the fuel tank';

export const videosScenarios: Scenario[] = [
  {
    name: 'videos-empty',
    simulatorPatch: { network: 'home', catalogFault: 'timeout' },
    async run(app) {
      await app.tapTab('Videos');
      await app.captureState('loading', 'Loading');
      await app.patchWorld({ vendorFault: 'offline' });
      await app.captureMainState('offline', 'Videos need internet');
      await app.patchWorld({ vendorFault: 'none', catalogFault: 'serverError' });
      await app.captureState('failed', 'Could not load the videos');
      await app.patchWorld({ catalogFault: 'emptyList' });
      await app.tapButton('Retry');
      await app.captureState('no-videos', 'No videos yet');

      const { vendor } = app.world;
      vendor.videos = vendor.videos.slice(0, 1).flatMap(video =>
        Array.from({ length: MAX_VIDEO_COUNT + 1 }, (_value, index) => ({
          ...video,
          id: `part-${index}`,
          title: index % 2 === 0 ? LONG_TITLE : `Installation, part ${index}`,
          durationSec: 45 + index * 1_300,
        })),
      );
      await app.patchWorld({ catalogFault: 'none' });
      await app.tapButton('Refresh');
      await app.captureState('too-many', 'more than the app can show');

      vendor.videos = vendor.videos.slice(0, 500);
      await app.patchWorld({ catalogFault: 'malformedEntries' });
      await app.tapButton('Retry');
      await app.captureState('many-rows', LONG_TITLE);
      await app.tapRadio('Operation');
      await app.captureState('no-match', 'No videos match');
    },
  },
  {
    name: 'videos',
    simulatorPatch: { network: 'home' },
    async run(app) {
      await app.tapTab('Videos');
      await app.captureMainState('list', 'Mounting the LiDAR sensor');

      // The request for the clip stays unanswered.
      await app.page.route('**/*.mp4', () => {});
      await app.tapButton(/^Callouts when landing/);
      await app.captureState('player-loading', 'Loading video');
      await app.tapButton('Close video');
      await app.page.unrouteAll();
      await app.tapButton(/^Mounting the LiDAR/);
      await app.page.getByLabel('Loading video').waitFor({ state: 'hidden' });
      await app.captureMainState('player', 'Close video');
      await app.tapButton('Close video');

      await app.patchWorld({ catalogFault: 'missingMedia' });
      await app.tapButton(/^Placing the radar/);
      await app.captureMainState('player-failed', 'This video could not be played');
      await app.patchWorld({ catalogFault: 'serverError' });
      await app.tapButton('Close video');
      await app.captureState('refresh-failed', 'The latest list did not load');

      await app.patchWorld({ vendorFault: 'offline' });
      await app.captureState('saved-list', 'Playback needs internet');
      await app.tapButton(/^Wiring the gear/);
      await app.captureState('player-offline', 'Switch to a network');
    },
  },
];
