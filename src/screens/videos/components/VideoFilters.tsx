import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DEVICE_FAMILIES } from '../../../constants/deviceFamilies';
import { spacing } from '../../../constants/theme';
import { useLayoutClass } from '../../../hooks/useLayout';
import type { VideoFilter } from '../../../lib/filterVideos';
import { VIDEO_CATEGORIES } from '../../../types/videos';

interface VideoFiltersProps {
  filter: VideoFilter;
  onChange: (filter: VideoFilter) => void;
}

export const VideoFilters = ({ filter, onChange }: VideoFiltersProps) => {
  const { t } = useTranslation();
  const { isWide } = useLayoutClass();
  return (
    <View style={isWide ? styles.sideBySide : styles.stacked}>
      <ChipRow label={t('videos.familyFilter')}>
        {[undefined, ...DEVICE_FAMILIES].map(family => (
          <Chip
            key={family ?? 'all'}
            label={t(family ? `videos.familyChips.${family}` : 'videos.families.all')}
            isSelected={family === filter.family}
            onPress={() => onChange({ ...filter, family })}
          />
        ))}
      </ChipRow>
      <View style={isWide && styles.categories}>
        <SegmentedControl
          label={t('videos.categoryFilter')}
          options={[undefined, ...VIDEO_CATEGORIES].map(value => ({
            value,
            label: t(value ? `videos.categories.${value}` : 'videos.allCategories'),
          }))}
          selectedValue={filter.category}
          onSelect={category => onChange({ ...filter, category })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: { gap: spacing.sm },
  sideBySide: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  categories: { flex: 1 },
});
