import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** Buttons side by side, the main one last. Where they do not fit, the main one is on top. */
export const ButtonRow = ({ children }: PropsWithChildren) => (
  <View style={styles.row}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map(button => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%', minWidth: '45%' },
});
