import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BusinessHoursResponse } from '../../api/generated';
import {
  getBusinessHoursOptions,
  updateBusinessHoursMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBusinessHoursRequest } from '../../api/generated/zod.gen';
import { AffectedAppointmentsSheet } from '../../components/appointments/AffectedAppointmentsSheet';
import { FormScreen } from '../../components/form';
import { HeadOfficeNotice } from '../../components/organization/HeadOfficeNotice';
import { WeeklyHoursField } from '../../components/organization/WeeklyHoursField';
import { PendingScreen, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useAvailabilityFeedback } from '../../hooks/appointments/useAvailabilityFeedback';
import { useAppForm } from '../../hooks/useAppForm';

export function BusinessHoursScreen() {
  const { t } = useTranslation();
  const query = useQuery(getBusinessHoursOptions({ path: useBranch().path }));
  return query.data ? (
    <BusinessHoursForm hours={query.data} />
  ) : (
    <PendingScreen title={t('organization.hours.title')} query={query} />
  );
}

function BusinessHoursForm({ hours }: { hours: BusinessHoursResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, isHeadOfficeLocked } = useBranch();
  const { affected, reportSaved } = useAvailabilityFeedback(navigation.goBack);
  const update = useMutation(updateBusinessHoursMutation());
  const { control, submission } = useAppForm({
    schema: zBusinessHoursRequest,
    defaultValues: hours,
    async onSubmit(body) {
      reportSaved(await update.mutateAsync({ path, body }), t('organization.hours.saved'));
    },
  });

  if (isHeadOfficeLocked) {
    return (
      <Screen header={<ScreenHeader title={t('organization.hours.title')} />}>
        <HeadOfficeNotice />
        <WeeklyHoursField control={control} name="weekly_hours" isReadOnly />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title={t('organization.hours.title')} />}
      submission={submission}
      submitLabel={t('organization.hours.save')}
    >
      <WeeklyHoursField control={control} name="weekly_hours" />
      <AffectedAppointmentsSheet result={affected} onClose={navigation.goBack} />
    </FormScreen>
  );
}
