import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { EmployeeAvatar } from '../identity/EmployeeAvatar';
import {
  AppText,
  Icon,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Stack,
  type TextButtonProps,
  Touchable,
} from '../ui';

/** `size` only sets the length of the row's bar. */
export interface RowFigure {
  size: number;
  valueText: string;
  details?: string;
}

interface BreakdownRow extends RowFigure {
  id: string;
  name: string;
  onPress?(): void;
}

interface BreakdownProps {
  title: string;
  rows: BreakdownRow[];
  /** For rows that are employees. */
  hasAvatars?: boolean;
  action?: TextButtonProps;
}

/** Rows with bars that are scaled to the largest of them. */
export function Breakdown({ title, rows, hasAvatars, action }: BreakdownProps) {
  const maxSize = Math.max(...rows.map(({ size }) => size));

  function renderRow({ id, name, size, valueText, details, onPress }: BreakdownRow) {
    const content = (
      <Row key={id} gap="md" style={styles.row}>
        {hasAvatars && <EmployeeAvatar employeeId={id} name={name} />}
        <Stack isFlexible gap="xs">
          <Row gap="sm" align="flex-start">
            <Stack isFlexible>
              <AppText weight="medium" numberOfLines={2}>
                {name}
              </AppText>
            </Stack>
            <AppText weight="semiBold">{valueText}</AppText>
          </Row>
          <ProgressBar progress={size > 0 ? size / maxSize : 0} />
          {details ? (
            <AppText variant="small" color="onSurfaceVariant">
              {details}
            </AppText>
          ) : null}
        </Stack>
        {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
      </Row>
    );
    return onPress ? (
      <Touchable key={id} onPress={onPress}>
        {content}
      </Touchable>
    ) : (
      content
    );
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title} action={action}>
      <RowGroup>{rows.map(renderRow)}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
