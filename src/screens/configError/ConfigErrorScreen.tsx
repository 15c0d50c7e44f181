import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ThemeProvider } from '../../context/ThemeContext';
import '../../i18n/i18n';
import type { ConfigKey } from '../../lib/parseAppConfig';

/** Replaces App as the root component, so it brings its own providers. */
export const ConfigErrorScreen = ({ invalidKeys }: { invalidKeys: ConfigKey[] }) => {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <ThemeProvider preference="system">
        <Screen>
          <ScrollContent>
            <EmptyState
              icon="construct-outline"
              tone="warning"
              title={t('configError.title')}
              message={t('configError.message')}
            >
              <RowCard>
                {invalidKeys.map(key => (
                  <ListRow
                    key={key}

                    title={key}
                    subtitle={t(`configError.requirements.${key}`)}
                  />
                ))}
              </RowCard>
              <Text variant="caption" color="textMuted" isCentered>
                {t('configError.nextStep')}
              </Text>
            </EmptyState>
          </ScrollContent>
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};
