import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useCheckDescription } from '../../../components/firmware/useCheckDescription';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRedux';
import { selectIsCheckingManifest, selectManifestCheckFailure } from '../../../redux/firmwareSlice';
import { checkManifest } from '../../../services/firmware/checkManifest';

/** How current the shown update is, with a way to check again. */
export const CheckRow = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isChecking = useAppSelector(selectIsCheckingManifest);
  const failure = useAppSelector(selectManifestCheckFailure);
  const description = useCheckDescription();

  return (
    <>
      {failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t(failure === 'offline' ? 'common.internetNeeded' : 'firmware.check.failed')}
          message={t('firmware.check.savedMessage')}
        />
      )}
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.description}>
          {description}
        </Text>
        <TextButton
          label={t('firmware.check.again')}
          isDisabled={isChecking}
          onPress={() => dispatch(checkManifest())}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  description: { flex: 1 },
});
