import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row, Stack } from './Stack';
import { TextButton, type TextButtonProps } from './TextButton';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row gap="md" justify="space-between" style={styles.header}>
        <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </AppText>
        {action && <TextButton isSmall {...action} />}
      </Row>
      <Stack gap="md">{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  header: { minHeight: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
});
