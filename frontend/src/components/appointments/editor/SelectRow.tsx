import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, ListRow, SelectSheet, type SelectSheetProps } from '../../ui';

/** An icon as wide as an avatar, so that the titles of the editor's rows line up. */
export function RowIcon({ name }: { name: IconName }) {
  return (
    <View style={styles.iconFrame}>
      <Icon name={name} />
    </View>
  );
}

interface SelectRowProps extends Omit<SelectSheetProps<string | null>, 'onClose'> {
  icon: IconName;
  errorMessage?: string;
}

/** A row that shows the selected option, or `title` as a prompt, and opens the list. */
export function SelectRow({ icon, errorMessage, ...sheetProps }: SelectRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        leading={selected?.leading ?? <RowIcon name={icon} />}
        title={selected?.label ?? sheetProps.title}
        titleColor={selected ? 'onSurface' : 'primary'}
        subtitle={selected?.description}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  iconFrame: { width: 40, alignItems: 'center' },
});
