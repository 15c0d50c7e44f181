import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Screen';
import { SkeletonList } from '../../../components/Skeleton';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

/** Also hides the empty WebView, which is white and would dazzle in a dark cockpit. */
export const PageSkeleton = () => (
  <View style={[styles.overlay, { backgroundColor: useTheme().colors.background }]}>
    <Column>
      <SkeletonList />
    </Column>
  </View>
);

const styles = StyleSheet.create({
  overlay: { inset: 0, overflow: 'hidden', paddingTop: spacing.lg, position: 'absolute' },
});
