import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmployeePhotoField } from './EmployeePhotoField';
import type { IdCard } from '../../api/generated';
import { getReadableTextColor, radius, spacing, useColors } from '../../theme';
import { encodeIdCard } from '../../utils/codes';
import { describePosition } from '../../utils/documents/idCard';
import { AppText, Card, QrCode, Stack, StatusPill } from '../ui';

const PHOTO_SIZE = 112;
const PHOTO_RADIUS = PHOTO_SIZE / 2 + spacing.xs;

export function IdCardView({ card }: { card: IdCard }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { employee_id, name, brand, status } = card;

  return (
    <Card style={styles.card}>
      <View style={[styles.band, { backgroundColor: brand.primary_color }]}>
        <AppText
          variant="heading"
          align="center"
          style={{ color: getReadableTextColor(brand.primary_color) }}
        >
          {brand.name}
        </AppText>
      </View>
      <Stack align="center" gap="sm" style={styles.details}>
        <View style={[styles.photoFrame, { backgroundColor: colors.surface }]}>
          <EmployeePhotoField employeeId={employee_id} name={name} size={PHOTO_SIZE} />
        </View>
        <Stack>
          <AppText role="heading" variant="title" align="center">
            {name}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {describePosition(card)}
          </AppText>
        </Stack>
        {status !== 'active' && (
          <StatusPill tone="warning" label={t(`identity.statuses.${status}`)} />
        )}
        <QrCode text={encodeIdCard(employee_id)} label={t('identity.card.qrLabel')} size={144} />
        <AppText variant="label" color="onSurfaceVariant">
          {t('identity.card.number', { number: card.employee_number })}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: radius.hero },
  band: {
    padding: spacing.xl,
    paddingBottom: PHOTO_RADIUS + spacing.xxl,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  details: { marginTop: -PHOTO_RADIUS, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  photoFrame: { padding: spacing.xs, borderRadius: radius.pill },
});
