import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SelectionMark } from '../../../components/SelectionMark';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../context/ToastContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { describeError } from '../../../i18n/descriptions';
import { selectSettings } from '../../../redux/settingsSelectors';
import { updateSettings } from '../../../services/updateSettings';
import { THEME_PREFERENCES, type ThemePreference } from '../../../types/settings';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export const ThemeRow = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const currentPreference = useAppSelector(state => selectSettings(state).themePreference);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  const chooseTheme = (themePreference: ThemePreference) => {
    closeSheet();
    dispatch(updateSettings({ themePreference })).catch(error =>
      showToast(describeError(error), 'danger'),
    );
  };

  return (
    <>
      <ListRow
        icon={THEME_ICONS[currentPreference]}
        title={t('settings.theme')}
        accessory={<Text color="textMuted">{t(`settings.themes.${currentPreference}`)}</Text>}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('settings.theme')} isOpen={isSheetOpen} onClose={closeSheet}>
        {THEME_PREFERENCES.map((preference, index) => (
          <Fragment key={preference}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={preference === currentPreference}
              icon={THEME_ICONS[preference]}
              title={t(`settings.themes.${preference}`)}
              subtitle={t(`settings.themeDescriptions.${preference}`)}
              trailing={<SelectionMark isSelected={preference === currentPreference} />}
              onPress={() => chooseTheme(preference)}
            />
          </Fragment>
        ))}
      </Sheet>
    </>
  );
};
