import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text, useColor } from '../../../components/Text';
import { radii, spacing } from '../../../constants/theme';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';

const StepNumber = ({ value }: { value: number }) => (
  <View style={[styles.number, { backgroundColor: useColor('accentTint') }]}>
    <Text variant="captionStrong" color="accent" maxFontSizeMultiplier={1.4}>
      {value}
    </Text>
  </View>
);

export const JoinSteps = () => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { linking, operatingSystem } = useDependencies().platformModules;

  const openWifiSettings = () =>
    linking
      .sendIntent('android.settings.WIFI_SETTINGS')
      .catch(() => showToast(t('connect.openWifiSettingsFailed'), 'danger'));

  return (
    <RowCard>
      <ListRow
        leading={<StepNumber value={1} />}
        title={t('connect.steps.powerOn')}
        subtitle={t('connect.steps.powerOnHint')}
      />
      <ListRow
        leading={<StepNumber value={2} />}
        title={t('connect.steps.join')}
        subtitle={t(`connect.steps.joinHint.${operatingSystem}`)}
      >
        {/* Apple rejects links into the Wi-Fi settings. */}
        {operatingSystem === 'android' && (
          <Button
            label={t('connect.openWifiSettings')}
            icon="wifi"
            variant="tinted"
            isSmall
            onPress={openWifiSettings}
            style={styles.settingsButton}
          />
        )}
      </ListRow>
      <ListRow leading={<StepNumber value={3} />} title={t('connect.steps.check')} />
    </RowCard>
  );
};

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 30,
    justifyContent: 'center',
    width: 30,
  },
  settingsButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
