import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, WIDE_LAYOUT_MIN_WIDTH } from '../constants/theme';

/** Below this width per unit of text scale, side-by-side content no longer fits. */
const COMPACT_LAYOUT_MAX_WIDTH = 340;
const SHORT_LAYOUT_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.5;

/** The space to keep clear of the home indicator. Inside the tabs, the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface LayoutClass {
  /** A narrow phone, or large text. */
  isCompact: boolean;
  /** A tablet, or a phone on its side. */
  isWide: boolean;
  /** A phone on its side. */
  isShort: boolean;
  hasLargeText: boolean;
}

export function useLayoutClass(): LayoutClass {
  const { width, height, fontScale } = useWindowDimensions();
  const effectiveWidth = width / Math.max(fontScale, 1);
  return {
    isCompact: effectiveWidth < COMPACT_LAYOUT_MAX_WIDTH,
    isWide: effectiveWidth >= WIDE_LAYOUT_MIN_WIDTH,
    isShort: height < SHORT_LAYOUT_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}

/** Side padding that centres the content, limits its width and clears a notch in landscape. */
export function useColumnPadding(): { paddingHorizontal: number } {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const minimumPadding = Math.max(left, right) + spacing.lg;
  return { paddingHorizontal: Math.max(minimumPadding, (width - sizes.maxContentWidth) / 2) };
}
