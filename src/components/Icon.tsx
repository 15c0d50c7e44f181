import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useColor, type ColorName } from './Text';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = ({ name, color = 'text', size = 22 }: IconProps) => (
  <Ionicons name={name} size={size} color={useColor(color)} aria-hidden />
);
