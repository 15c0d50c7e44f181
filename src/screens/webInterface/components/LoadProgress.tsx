import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';

/** A load that has only just started still shows some progress. */
const MIN_FRACTION = 0.08;

/** A thin bar over the top edge of the page, so that the page does not move when it appears. */
export const LoadProgress = ({ fraction = 0 }: { fraction?: number }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      <ProgressBar
        fraction={Math.max(fraction, MIN_FRACTION)}
        label={t('webInterface.loadingPage')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  edge: { height: 3, left: 0, overflow: 'hidden', position: 'absolute', right: 0, top: 0 },
});
