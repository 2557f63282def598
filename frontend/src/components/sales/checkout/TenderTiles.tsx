import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tender } from '../../../api/generated';
import type { Checkout } from '../../../hooks/sales/useCheckoutForm';
import { CONTROL_HEIGHT, radius, shadow, spacing, useColors } from '../../../theme';
import { MONEY_TENDERS, type MoneyTender } from '../../../utils/sales/orders';
import { joinDetails } from '../../../utils/text';
import { AppText, Grid, Icon, type IconName, Stack, Touchable } from '../../ui';

const tenderIcons: Record<Tender, IconName> = {
  cash: 'cash-outline',
  terminal: 'card-outline',
  transfer: 'business-outline',
  ticket: 'ticket-outline',
  program: 'ribbon-outline',
};

export function TenderTiles({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { draft, form, values, balance: selectedBalance, canRedeem } = checkout;

  function selectTender(moneyTender: MoneyTender, balanceId: string | null): void {
    form.setValue('money_tender', moneyTender);
    form.setValue('balance_id', balanceId);
    form.setValue('cash_received', '');
  }

  return (
    <Stack gap="sm">
      <Grid columnCount={2}>
        {MONEY_TENDERS.map((tender) => (
          <TenderTile
            key={tender}
            tender={tender}
            label={t(`sales.tenders.${tender}`)}
            isSelected={!selectedBalance && tender === values.money_tender}
            onPress={() => selectTender(tender, null)}
          />
        ))}
        {draft.balances.map(({ id, kind, name, uses_left }) => (
          <TenderTile
            key={id}
            tender={kind}
            label={joinDetails(
              t(`sales.tenders.${kind}`),
              t('sales.checkout.usesLeft', { left: uses_left }),
            )}
            description={draft.balances.length > 1 ? name : undefined}
            isSelected={id === selectedBalance?.id}
            isDisabled={!canRedeem}
            onPress={() => selectTender(values.money_tender, id)}
          />
        ))}
      </Grid>
      {draft.balances.length > 0 && !canRedeem && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('errors.prepaid_tender_not_allowed')}
        </AppText>
      )}
    </Stack>
  );
}

interface TenderTileProps {
  tender: Tender;
  label: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function TenderTile({
  tender,
  label,
  description,
  isSelected,
  isDisabled,
  onPress,
}: TenderTileProps) {
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon name={tenderIcons[tender]} size={20} color={isSelected ? 'primary' : 'onSurface'} />
      <Stack isFlexible>
        <AppText weight="medium">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {description}
          </AppText>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
});
