import { StyleSheet } from 'react-native';
import { Text, type ColorName } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export const TextButton = ({ label, onPress, color = 'accent', isDisabled }: TextButtonProps) => (
  <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
    <Text variant="rowTitle" color={color}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
