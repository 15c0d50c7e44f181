import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the focused field in view when the keyboard shrinks the scroll view. iOS does not. */
export function useFieldScrolling() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsets = useRef(new Map<string, number>());
  const focusedName = useRef<string | null>(null);

  const scrollToFocusedField = () => {
    const y = focusedName.current && fieldOffsets.current.get(focusedName.current);
    if (y) {
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    }
  };

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: scrollToFocusedField },

    /** `onLayout` belongs on a direct child of the scroll view, and the others on its input. */
    getFieldHandlers: (name: string) => ({
      onLayout(event: LayoutChangeEvent) {
        fieldOffsets.current.set(name, event.nativeEvent.layout.y);
      },
      onFocus() {
        focusedName.current = name;
      },
      onBlur() {
        if (focusedName.current === name) {
          focusedName.current = null;
        }
      },
    }),
  };
}

export type FieldHandlers = ReturnType<ReturnType<typeof useFieldScrolling>['getFieldHandlers']>;
