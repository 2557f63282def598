import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import type { DayHours, ServiceResponse, StaffMember } from '../../api/generated';
import {
  getBusinessHoursOptions,
  getStaffAvailabilityOptions,
  updateStaffAvailabilityMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zBusinessHoursRequest } from '../../api/generated/zod.gen';
import { AffectedAppointmentsSheet } from '../../components/appointments/AffectedAppointmentsSheet';
import { ChecklistField, FormScreen, SwitchField } from '../../components/form';
import { EmployeeAvatar } from '../../components/identity/EmployeeAvatar';
import { WeeklyHoursField } from '../../components/organization/WeeklyHoursField';
import { ListRow, PendingScreen, RowGroup, ScreenHeader, Section } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useAvailabilityFeedback } from '../../hooks/appointments/useAvailabilityFeedback';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useAppForm } from '../../hooks/useAppForm';
import { i18n } from '../../i18n';

const availabilitySchema = zBusinessHoursRequest
  .extend({
    followsBranchHours: z.boolean(),
    offersAllServices: z.boolean(),
    service_ids: z.array(z.string()),
  })
  .refine(
    ({ offersAllServices, service_ids }) => offersAllServices || service_ids.length > 0,
    () => ({
      path: ['service_ids'],
      message: i18n.t('common.validation.chooseOne'),
    }),
  );

export function StaffAvailabilityScreen({ route }: StaticScreenProps<{ employeeId: string }>) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const staffQuery = useQuery({
    ...getStaffAvailabilityOptions({ path: { ...path, employee_id: route.params.employeeId } }),
    // The form reads its values once, so it must not start from an outdated cache entry.
    gcTime: 0,
  });
  const hoursQuery = useQuery(getBusinessHoursOptions({ path }));
  const catalogQuery = useCatalog();

  if (!staffQuery.data || !hoursQuery.data || !catalogQuery.data) {
    const pendingQuery = [staffQuery, hoursQuery].find(({ data }) => !data) ?? catalogQuery;
    return <PendingScreen title={t('availability.staff.title')} query={pendingQuery} />;
  }
  return (
    <AvailabilityForm
      staff={staffQuery.data}
      branchHours={hoursQuery.data.weekly_hours}
      services={catalogQuery.data.services}
    />
  );
}

interface AvailabilityFormProps {
  staff: StaffMember;
  branchHours: DayHours[];
  services: ServiceResponse[];
}

function AvailabilityForm({ staff, branchHours, services }: AvailabilityFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch } = useBranch();
  const update = useMutation(updateStaffAvailabilityMutation());
  const { affected, reportSaved } = useAvailabilityFeedback(navigation.goBack);
  const listedServices = services.filter(
    ({ id, is_archived }) => !is_archived || staff.service_ids?.includes(id),
  );
  const { control, submission } = useAppForm({
    schema: availabilitySchema,
    defaultValues: {
      followsBranchHours: staff.weekly_hours === null,
      weekly_hours: staff.weekly_hours ?? branchHours,
      offersAllServices: staff.service_ids === null,
      // The stored list can still name a service that has since been deleted.
      service_ids: listedServices
        .map(({ id }) => id)
        .filter((id) => staff.service_ids?.includes(id) ?? true),
    },
    async onSubmit({ followsBranchHours, weekly_hours, offersAllServices, service_ids }) {
      const result = await update.mutateAsync({
        path: { ...path, employee_id: staff.id },
        body: {
          weekly_hours: followsBranchHours ? null : weekly_hours,
          service_ids: offersAllServices ? null : service_ids,
        },
      });
      reportSaved(result, t('availability.staff.saved', { name: staff.name }));
    },
  });
  const { followsBranchHours, offersAllServices } = useWatch({ control });

  return (
    <FormScreen
      header={<ScreenHeader title={t('availability.staff.title')} />}
      submission={submission}
      submitLabel={t('common.actions.save')}
    >
      <ListRow
        leading={<EmployeeAvatar employeeId={staff.id} name={staff.name} />}
        title={staff.name}
        subtitle={t('availability.staff.atBranch', { branch: branch.name })}
      />
      <Section title={t('availability.staff.hours')}>
        <RowGroup>
          <SwitchField
            control={control}
            name="followsBranchHours"
            title={t('availability.staff.followsBranchHours')}
          />
        </RowGroup>
        {!followsBranchHours && (
          <WeeklyHoursField control={control} name="weekly_hours" owner="staff" />
        )}
      </Section>
      <Section title={t('catalog.services.title')}>
        <RowGroup>
          <SwitchField
            control={control}
            name="offersAllServices"
            title={t('availability.staff.offersAllServices')}
          />
        </RowGroup>
        {!offersAllServices && (
          <ChecklistField
            control={control}
            name="service_ids"
            label={t('availability.staff.services')}
            options={listedServices.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Section>
      <AffectedAppointmentsSheet result={affected} onClose={navigation.goBack} />
    </FormScreen>
  );
}
