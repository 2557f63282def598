import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BranchProfile } from '../../api/generated';
import {
  getBranchProfileOptions,
  getRegionalOptionsOptions,
  updateBranchProfileMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBranchProfileRequest } from '../../api/generated/zod.gen';
import { AffectedAppointmentsSheet } from '../../components/appointments/AffectedAppointmentsSheet';
import { FormScreen, SelectField, TextField } from '../../components/form';
import { HeadOfficeNotice } from '../../components/organization/HeadOfficeNotice';
import {
  Banner,
  BlockSkeleton,
  PendingScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  type SelectOption,
  ValueRow,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useAvailabilityFeedback } from '../../hooks/appointments/useAvailabilityFeedback';
import { useAppForm } from '../../hooks/useAppForm';
import { buildTimezoneOptions } from '../../utils/organization/timezones';

interface ProfileProps {
  profile: BranchProfile;
  timezoneOptions: SelectOption<string>[];
}

export function BranchProfileScreen() {
  const { t } = useTranslation();
  const { path, isHeadOfficeLocked } = useBranch();
  // The form takes its values once, so it must not start from a cached profile.
  const profileQuery = useQuery({ ...getBranchProfileOptions({ path }), gcTime: 0 });
  const timezonesQuery = useQuery({ ...getRegionalOptionsOptions(), select: buildTimezoneOptions });

  if (!profileQuery.data || !timezonesQuery.data) {
    return (
      <PendingScreen
        title={t('business.branch.title')}
        query={profileQuery.data ? timezonesQuery : profileQuery}
        skeleton={<BlockSkeleton heights={[76, 76, 76, 76]} />}
      />
    );
  }
  const Profile = isHeadOfficeLocked ? ReadOnlyProfile : ProfileForm;
  return <Profile profile={profileQuery.data} timezoneOptions={timezonesQuery.data} />;
}

function ReadOnlyProfile({ profile, timezoneOptions }: ProfileProps) {
  const { t } = useTranslation();
  const timezone = timezoneOptions.find(({ value }) => value === profile.timezone);
  return (
    <Screen header={<ScreenHeader title={t('business.branch.title')} />}>
      <HeadOfficeNotice />
      <RowGroup>
        <ValueRow label={t('organization.setup.branchName')} value={profile.name} />
        <ValueRow
          label={t('organization.setup.address')}
          value={profile.address || t('common.none')}
        />
        <ValueRow label={t('business.branch.taxId')} value={profile.tax_id || t('common.none')} />
        <ValueRow
          label={t('organization.setup.timezone')}
          value={timezone?.label ?? profile.timezone}
        />
      </RowGroup>
    </Screen>
  );
}

function ProfileForm({ profile, timezoneOptions }: ProfileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const { affected, reportSaved } = useAvailabilityFeedback(navigation.goBack);
  const update = useMutation(updateBranchProfileMutation());
  const { control, submission } = useAppForm({
    schema: zBranchProfileRequest,
    defaultValues: profile,
    async onSubmit(body) {
      reportSaved(await update.mutateAsync({ path, body }), t('business.branch.saved'));
    },
  });
  const hasNewTimezone = useWatch({ control, name: 'timezone' }) !== profile.timezone;

  return (
    <FormScreen
      header={<ScreenHeader title={t('business.branch.title')} />}
      submission={submission}
      submitLabel={t('common.actions.save')}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('organization.setup.branchName')}
      />
      <TextField
        control={control}
        name="address"
        kind="name"
        autoComplete="street-address"
        label={t('organization.setup.address')}
        placeholder={t('common.optional')}
      />
      <TextField
        control={control}
        name="tax_id"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('business.branch.taxId')}
        placeholder={t('common.optional')}
        hint={t('business.branch.invoiceHint')}
      />
      <SelectField
        control={control}
        name="timezone"
        label={t('organization.setup.timezone')}
        options={timezoneOptions}
      />
      {hasNewTimezone && <Banner tone="warning" title={t('business.branch.timezoneWarning')} />}
      <AffectedAppointmentsSheet result={affected} onClose={navigation.goBack} />
    </FormScreen>
  );
}
