import { aboutDevice } from './aboutDevice';
import { common } from './common';
import { configError } from './configError';
import { connect } from './connect';
import { deviceHub } from './deviceHub';
import { deviceLogs } from './deviceLogs';
import { doNotFly } from './doNotFly';
import { errors } from './errors';
import { families } from './families';
import { firmware } from './firmware';
import { home } from './home';
import { localLogs } from './localLogs';
import { logViewer } from './logViewer';
import { privacy } from './privacy';
import { settings } from './settings';
import { support } from './support';
import { updateHistory } from './updateHistory';
import { videos } from './videos';
import { webInterface } from './webInterface';

export const en = {
  aboutDevice,
  common,
  configError,
  connect,
  deviceHub,
  deviceLogs,
  doNotFly,
  errors,
  families,
  firmware,
  home,
  localLogs,
  logViewer,
  privacy,
  settings,
  support,
  updateHistory,
  videos,
  webInterface,
} as const;
