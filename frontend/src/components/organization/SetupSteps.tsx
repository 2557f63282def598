import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BrandColorField } from './BrandColorField';
import { WeeklyHoursField } from './WeeklyHoursField';
import type { RegionalOptionsResponse } from '../../api/generated';
import type { SetupKind, SetupValues } from '../../hooks/organization/useSetupForm';
import { useImagePicker } from '../../hooks/useImagePicker';
import { buildTimezoneOptions } from '../../utils/organization/timezones';
import { DurationField } from '../catalog/DurationField';
import { MoneyField, SelectField, TextField } from '../form';
import { AppText, BrandLogo, Grid, Icon, ListRow, RowGroup, Stack } from '../ui';

interface SetupStepProps {
  kind: SetupKind;
  form: UseFormReturn<SetupValues, unknown, SetupValues>;
  options: RegionalOptionsResponse;
}

export function BrandStep({ kind, form: { control, setValue }, options }: SetupStepProps) {
  const { t } = useTranslation();
  const [brand, logo] = useWatch({ control, name: ['brand', 'logo'] });
  const logoPicker = useImagePicker((image) => setValue('logo', image));

  function suggestRegionalValues(regionCode: string): void {
    const region = options.regions.find(({ code }) => code === regionCode);
    const [timezone = '', ...otherTimezones] = region?.timezones ?? [];
    setValue('brand.currency', region?.currency ?? '');
    setValue('branch.timezone', otherTimezones.length === 0 ? timezone : '');
  }

  return (
    <>
      {kind === 'business' && (
        <TextField
          control={control}
          name="owner_name"
          kind="name"
          autoComplete="name"
          label={t('organization.setup.ownerName')}
        />
      )}
      <TextField
        control={control}
        name="brand.name"
        kind="name"
        label={t('organization.setup.brandName')}
      />
      <Stack gap="xs">
        <Grid columnCount={2}>
          <SelectField
            control={control}
            name="brand.phone_region"
            label={t('organization.setup.country')}
            options={options.regions.map(({ code, name }) => ({ value: code, label: name }))}
            onSelect={suggestRegionalValues}
          />
          <SelectField
            control={control}
            name="brand.currency"
            label={t('organization.setup.currency')}
            options={options.currencies.map(({ code, name }) => ({
              value: code,
              label: code,
              description: name,
            }))}
          />
        </Grid>
        <AppText variant="small" color="onSurfaceVariant">
          {t('organization.setup.regionHint')}
        </AppText>
      </Stack>
      <RowGroup>
        <ListRow
          leading={
            logo || brand.name ? (
              <BrandLogo brand={{ ...brand, logo_file_id: null }} previewUri={logo?.uri} />
            ) : (
              <Icon name="image-outline" />
            )
          }
          title={t(logo ? 'organization.setup.changeLogo' : 'organization.setup.addLogo')}
          subtitle={t('organization.setup.logoHint')}
          onPress={logoPicker.openLibrary}
        />
      </RowGroup>
      <BrandColorField control={control} name="brand.primary_color" />
    </>
  );
}

export function BranchStep({ form: { control }, options }: SetupStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="branch.name"
        kind="name"
        label={t('organization.setup.branchName')}
      />
      <TextField
        control={control}
        name="branch.address"
        kind="name"
        autoComplete="street-address"
        label={t('organization.setup.address')}
        placeholder={t('common.optional')}
      />
      <SelectField
        control={control}
        name="branch.timezone"
        label={t('organization.setup.timezone')}
        options={buildTimezoneOptions(options)}
      />
    </>
  );
}

export function HoursStep({ form }: SetupStepProps) {
  return <WeeklyHoursField control={form.control} name="weekly_hours" />;
}

export function ServiceStep({ form: { control, getValues } }: SetupStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="service.name" label={t('catalog.services.name')} />
      <MoneyField
        control={control}
        name="service.price"
        label={t('catalog.services.price')}
        currency={getValues('brand.currency')}
      />
      <RowGroup>
        <DurationField control={control} name="service.duration_minutes" />
      </RowGroup>
    </>
  );
}
