import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FamilyThumbnail } from '../../../components/artwork/FamilyThumbnail';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { DEVICE_FAMILIES } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';

/** The width at which the longest word of a name fits, at the default text size. */
const MIN_TILE_WIDTH = 90;

/** The three families as small tiles, for a user who has saved devices. */
export const FamilyTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {DEVICE_FAMILIES.map(family => (
        <Touchable
          key={family}
          aria-label={t('home.connectFamily', { model: t(`families.${family}.name`) })}
          onPress={() => navigation.navigate('Connect', { family })}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <Card style={styles.card}>
            <FamilyThumbnail family={family} style={styles.thumbnail} />
            <Text variant="captionStrong" style={styles.name}>
              {t(`home.tileNames.${family}`)}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.sm, padding: 6 },
  thumbnail: { height: 84 },
  name: { paddingBottom: spacing.xs, paddingLeft: 2 },
});
