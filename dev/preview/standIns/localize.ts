import type { PlatformModules } from '../../../src/types/platformModules';

export const localize: PlatformModules['localize'] = {
  getLocales: () => navigator.languages.map(languageTag => ({ languageTag })),
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
};
