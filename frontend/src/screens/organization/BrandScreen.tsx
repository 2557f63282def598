import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { PickedFile } from '../../adapters/types';
import { buildUploadOptions } from '../../api/client';
import {
  removeBrandLogoMutation,
  updateBrandMutation,
  uploadBrandLogoMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBrandUpdateRequest } from '../../api/generated/zod.gen';
import { BrandTheme } from '../../components/app/BrandTheme';
import { FormScreen, SelectField, TextField } from '../../components/form';
import { BrandPreview } from '../../components/organization/brand/BrandPreview';
import { BrandColorField } from '../../components/organization/BrandColorField';
import { HeadOfficeNotice } from '../../components/organization/HeadOfficeNotice';
import { AppText, ListRow, RowGroup, Screen, ScreenHeader, Stack } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useImagePicker } from '../../hooks/useImagePicker';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';

const brandSchema = zBrandUpdateRequest.extend({
  logo: z.custom<PickedFile | 'unchanged' | 'removed'>(),
});

export function BrandScreen() {
  const { t } = useTranslation();
  const { brand, is_default_merchant } = useBranch();
  return is_default_merchant ? (
    <BrandForm />
  ) : (
    <Screen header={<ScreenHeader title={t('business.brand.title')} />}>
      <BrandPreview brand={brand} />
      <HeadOfficeNotice />
    </Screen>
  );
}

function BrandForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, brand } = useBranch();
  const { showToast } = useFeedback();
  const update = useMutation(updateBrandMutation());
  const logoUpload = useMutation(uploadBrandLogoMutation());
  const logoRemoval = useMutation(removeBrandLogoMutation());
  const { control, submission } = useAppForm({
    schema: brandSchema,
    defaultValues: {
      name: brand.name,
      primary_color: brand.primary_color,
      language: brand.language,
      logo: 'unchanged',
    },
    async onSubmit({ logo, ...body }) {
      if (logo === 'removed') {
        await logoRemoval.mutateAsync({ path });
      } else if (logo !== 'unchanged') {
        await logoUpload.mutateAsync({ path, ...buildUploadOptions(logo) });
      }
      await update.mutateAsync({ path, body });
      navigation.goBack();
      showToast({ title: t('business.brand.saved') });
    },
  });
  const [name, color] = useWatch({ control, name: ['name', 'primary_color'] });
  const { field: logoField } = useController({ control, name: 'logo' });
  const logoFileId = logoField.value === 'unchanged' ? brand.logo_file_id : null;
  const previewUri = typeof logoField.value === 'object' ? logoField.value.uri : undefined;
  const hasLogo = Boolean(logoFileId ?? previewUri);
  const logoPicker = useImagePicker(logoField.onChange);

  return (
    <BrandTheme brandColor={color}>
      <FormScreen
        header={<ScreenHeader title={t('business.brand.title')} />}
        submission={submission}
        submitLabel={t('business.brand.submit')}
      >
        <BrandPreview
          brand={{ name, primary_color: color, logo_file_id: logoFileId }}
          previewUri={previewUri}
        />
        <BrandColorField control={control} name="primary_color" />
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('organization.setup.brandName')}
        />
        <RowGroup>
          <ListRow
            icon="image-outline"
            title={t(hasLogo ? 'organization.setup.changeLogo' : 'organization.setup.addLogo')}
            subtitle={t('organization.setup.logoHint')}
            onPress={logoPicker.openLibrary}
          />
          {hasLogo && (
            <ListRow
              icon="trash-outline"
              title={t('business.brand.removeLogo')}
              titleColor="error"
              hasChevron={false}
              onPress={() => logoField.onChange('removed')}
            />
          )}
        </RowGroup>
        <Stack gap="xs">
          <SelectField
            control={control}
            name="language"
            label={t('business.brand.language')}
            options={LANGUAGE_OPTIONS}
          />
          <AppText variant="small" color="onSurfaceVariant">
            {t('business.brand.languageHint')}
          </AppText>
        </Stack>
      </FormScreen>
    </BrandTheme>
  );
}
