import { connectScenarios } from './connect';
import { deviceHubScenarios } from './deviceHub';
import { deviceLogsScenarios } from './deviceLogs';
import { doNotFlyScenarios } from './doNotFly';
import { firmwareScenarios } from './firmware';
import { homeScenarios } from './home';
import { launchScenarios } from './launch';
import { localLogsScenarios } from './localLogs';
import { settingsScenarios } from './settings';
import { supportScenarios } from './support';
import { videosScenarios } from './videos';
import { webInterfaceScenarios } from './webInterface';

export const SCENARIOS = [
  ...launchScenarios,
  ...homeScenarios,
  ...connectScenarios,
  ...deviceHubScenarios,
  ...webInterfaceScenarios,
  ...deviceLogsScenarios,
  ...localLogsScenarios,
  ...supportScenarios,
  ...firmwareScenarios,
  ...doNotFlyScenarios,
  ...videosScenarios,
  ...settingsScenarios,
];
