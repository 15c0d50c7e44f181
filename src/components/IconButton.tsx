import { StyleSheet } from 'react-native';
import { radii, sizes } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useLayoutClass } from '../hooks/useLayout';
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
  const filledStyle = [
    styles.filled,
    !useLayoutClass().isShort && styles.buttonSize,
    { backgroundColor: colors.neutralTint },
  ];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFilled && filledStyle]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: radii.control },
  buttonSize: { minHeight: sizes.button, minWidth: sizes.button },
});
