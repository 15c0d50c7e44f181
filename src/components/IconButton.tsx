import { StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  /** A tile as high as a Button, for an action bar. */
  isFilled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isFilled,
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && [styles.filled, { backgroundColor: colors.neutralTint }]]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: radii.control, minHeight: sizes.button, minWidth: sizes.button },
});
