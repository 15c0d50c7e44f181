import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { createDateFormatter } from '../i18n/createDateFormatter';
import type { PlatformModules } from '../types/platformModules';
import { useDependencies } from './DependenciesContext';

const DateFormatterContext = createContext(createDateFormatter(undefined, true));

const createPhoneFormatter = (localize: PlatformModules['localize']) =>
  createDateFormatter(localize.getLocales()[0]?.languageTag, localize.uses24HourClock());

export const DateFormatterProvider = ({ children }: PropsWithChildren) => {
  const { appState, localize } = useDependencies().platformModules;
  const [formatter, setFormatter] = useState(() => createPhoneFormatter(localize));

  // The day, the time zone and the clock setting can all change while the app is in the background.
  useEffect(() => {
    const subscription = appState.addEventListener('change', status => {
      if (status === 'active') {
        setFormatter(createPhoneFormatter(localize));
      }
    });
    return () => subscription.remove();
  }, [appState, localize]);

  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
};

export const useDateFormatter = () => useContext(DateFormatterContext);
