import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { spacing } from '../../theme';

export const HEADER_HEIGHT = 56;

interface ScreenHeaderProps {
  title?: string;
  action?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({ title, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Stack isFlexible>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: spacing.sm, paddingRight: spacing.page },
});
