import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export const SetSheetOpenContext = createContext<(isOpen: boolean) => void>(() => {});

/** Hosts the sheets. A sheet is not a native modal, so this hides the app behind it from screen readers. */
export const SheetProvider = ({ children }: PropsWithChildren) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SetSheetOpenContext value={setIsSheetOpen}>
      <BottomSheetModalProvider>
        {/* If this view were flattened, a change of `aria-hidden` would reparent every screen. */}
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetOpenContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
