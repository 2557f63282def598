import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildUploadOptions } from '../../api/client';
import { uploadBrandLogoMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { BrandLogo, ListRow, RowGroup, Section } from '../ui';

/** The settings rows of the default merchant. */
export function BusinessSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imagePicker } = useAdapters();
  const { path, brand, is_organization_creator } = useBranch();
  const { showError, showToast } = useFeedback();
  const logoUpload = useMutation({
    ...uploadBrandLogoMutation(),
    onSuccess: () => showToast({ title: t('organization.setup.logoSaved') }),
    onError: showError,
  });

  async function changeLogo(): Promise<void> {
    const logo = await imagePicker.pickImage();
    if (logo) {
      logoUpload.mutate({ path, ...buildUploadOptions(logo) });
    }
  }

  return (
    <Section title={t('organization.settings.business')}>
      <RowGroup>
        <ListRow
          icon="image-outline"
          title={t('organization.setup.changeLogo')}
          trailing={<BrandLogo brand={brand} size={28} />}
          isDisabled={logoUpload.isPending}
          onPress={changeLogo}
        />
        <ListRow
          icon="storefront-outline"
          title={t('organization.settings.addBranch')}
          onPress={() => navigation.navigate('AddBranch')}
        />
        {is_organization_creator && (
          <ListRow
            icon="sparkles-outline"
            title={t('organization.settings.addBrand')}
            onPress={() => navigation.navigate('AddBrand')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
