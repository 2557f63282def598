import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        isSelected ? (
          <Icon name="checkmark-circle" size={24} color="primary" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="outline" />
        )
      }
    />
  );
}
