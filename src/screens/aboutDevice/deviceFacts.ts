import type { IconName } from '../../components/Icon';
import type { aboutDevice } from '../../i18n/en/aboutDevice';

/** The text and the diagrams both take their figures from here. */
export const HEIGHTS_FT = {
  lidarRange: 590,
  gearWarning: 560,
  firstCallout: 500,
  lastCallout: 1,
  radarRange: 400,
};

export type FactName = keyof typeof aboutDevice.facts;

export const FACT_ICONS: Record<FactName, IconName> = {
  lidarRange: 'locate-outline',
  gearWarnings: 'warning-outline',
  callouts: 'volume-high-outline',
  radarRange: 'radio-outline',
  surfaces: 'water-outline',
  gearReminders: 'notifications-outline',
  audio: 'headset-outline',
  headUpDisplay: 'scan-outline',
  portable: 'battery-charging-outline',
};

type FactSections = Record<'heights' | 'equipment', FactName[]>;

export const ANNOUNCER_FACTS: FactSections = {
  heights: ['lidarRange', 'gearWarnings', 'callouts'],
  equipment: ['audio', 'headUpDisplay'],
};

export const ANNUNCIATOR_FACTS: FactSections = {
  heights: ['radarRange', 'surfaces'],
  equipment: ['gearReminders', 'audio', 'portable'],
};
