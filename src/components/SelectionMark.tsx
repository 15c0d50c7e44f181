import { Icon } from './Icon';

export const SelectionMark = ({ isSelected }: { isSelected: boolean }) => (
  <Icon
    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
    color={isSelected ? 'accent' : 'textMuted'}
    size={26}
  />
);
