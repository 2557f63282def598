import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceRow({ role, isSelected, ...rowProps }: ChoiceRowProps) {
  const emptyMark = role === 'checkbox' && (
    <Icon name="ellipse-outline" size={24} color="outline" />
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : emptyMark}
    />
  );
}
