import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColors, MOTION_DURATION_MS, radii, spacing } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { useColumnPadding } from '../hooks/useLayout';
import { IconButton } from './IconButton';
import { SetSheetOpenContext } from './SheetProvider';
import { Text } from './Text';

// The library's own parts are accessibility elements with English labels. The sheet has a Close button.
const Backdrop = (props: BottomSheetBackdropProps) => (
  <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
    />
  </View>
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background, { backgroundColor: useTheme().colors.card }]} />
);

const Handle = () => (
  <View style={[styles.handle, { backgroundColor: useTheme().colors.border }]} />
);

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A bottom sheet of rows. It renders outside the navigator, and holds no text inputs. */
export const Sheet = ({ title, isOpen, onClose, children }: PropsWithChildren<SheetProps>) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const setSheetOpen = useContext(SetSheetOpenContext);
  const marginHorizontal = useColumnPadding().paddingHorizontal - spacing.lg;
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const sheet = sheetRef.current;
    sheet?.present();
    setSheetOpen(true);
    return () => {
      sheet?.dismiss();
      setSheetOpen(false);
    };
  }, [isOpen, setSheetOpen]);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      topInset={insets.top}
      style={{ marginHorizontal }}
      onDismiss={onClose}
    >
      {/* After a window resize, the library moves the sheet only once its content is laid out again. */}
      <BottomSheetView key={height}>
        <ScrollView bounces={false} style={{ maxHeight: height - insets.top - spacing.xl }}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </ScrollView>
      </BottomSheetView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: fixedColors.scrim },
  background: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  handle: { alignSelf: 'center', borderRadius: 2, height: 4, marginTop: spacing.sm, width: 40 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { alignItems: 'center', flexDirection: 'row', marginRight: -spacing.md },
  title: { flex: 1 },
});
