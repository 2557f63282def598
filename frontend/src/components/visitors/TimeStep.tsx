import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClassSessionPicker } from './ClassSessionPicker';
import { ChangeableRow, describeService, getAnyStaffLabel } from './SelectionRows';
import { SlotPicker } from './SlotPicker';
import type { VisitorCatalog, VisitorClassSession, VisitorService } from '../../api/generated';
import { listVisitorSlotsOptions } from '../../api/generated/@tanstack/react-query.gen';
import type { VisitorForm } from '../../hooks/visitors/useVisitorForm';
import {
  Avatar,
  BlockSkeleton,
  type DateSelectionProps,
  QueryView,
  RowGroup,
  type SelectOption,
  SelectSheet,
  WeekPicker,
} from '../ui';

interface TimeStepProps {
  bookingCode: string;
  catalog: VisitorCatalog;
  service: VisitorService;
  staffName: string;
  form: VisitorForm;
  date: string;
  onSelectDate(date: string): void;
  onSelectClass(classSession: VisitorClassSession): void;
  onChangeService(): void;
}

export function TimeStep({
  bookingCode,
  catalog,
  service,
  staffName,
  form: { control, setValue },
  date,
  onSelectDate,
  onSelectClass,
  onChangeService,
}: TimeStepProps) {
  const { t } = useTranslation();
  const [staffId, startAt, classSessionId] = useWatch({
    control,
    name: ['staff_id', 'start_at', 'class_session_id'],
  });
  const [isChoosingStaff, setIsChoosingStaff] = useState(false);
  const query = useQuery({
    ...listVisitorSlotsOptions({
      path: { booking_code: bookingCode },
      query: { service_id: service.id, staff_id: staffId, date },
    }),
    // A visitor receives no events, so cached slots could not be told from current ones.
    staleTime: 0,
  });

  function selectDate(newDate: string): void {
    onSelectDate(newDate);
    setValue('start_at', '');
  }

  function selectStaff(newStaffId: string | null): void {
    setValue('staff_id', newStaffId);
    setValue('start_at', '');
  }

  const dateSelection: DateSelectionProps = {
    date,
    today: catalog.first_date,
    onChange: selectDate,
    isDateDisabled: (day) => day < catalog.first_date || day > catalog.last_date,
  };
  const staffOptions: SelectOption<string | null>[] = [
    { value: null, label: getAnyStaffLabel(service) },
    ...catalog.staff
      .filter(({ id }) => service.staff_ids.includes(id))
      .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> })),
  ];

  return (
    <>
      <RowGroup>
        <ChangeableRow
          {...describeService(service, catalog.brand.currency)}
          onPress={onChangeService}
        />
        <ChangeableRow
          title={staffName}
          actionLabel={staffId ? undefined : t('common.actions.choose')}
          onPress={() => setIsChoosingStaff(true)}
        />
      </RowGroup>
      <WeekPicker {...dateSelection} />
      <QueryView query={query} skeleton={<BlockSkeleton heights={[44, 44, 44]} />}>
        {(slots) =>
          slots.class_sessions.length > 0 ? (
            <ClassSessionPicker
              classSessions={slots.class_sessions}
              timezone={catalog.branch.timezone}
              selectedId={startAt === '' ? null : classSessionId}
              onSelect={onSelectClass}
            />
          ) : (
            <SlotPicker
              slots={slots}
              timezone={catalog.branch.timezone}
              emptyTitle={t(
                service.is_class ? 'classes.visitor.emptyTitle' : 'visitors.time.emptyTitle',
              )}
              selectedStartAt={startAt}
              onSelectTime={(newStartAt) => setValue('start_at', newStartAt)}
              onSelectDate={selectDate}
            />
          )
        }
      </QueryView>
      {isChoosingStaff && (
        <SelectSheet
          title={t('visitors.time.chooseStaff')}
          options={staffOptions}
          value={staffId}
          onSelect={selectStaff}
          onClose={() => setIsChoosingStaff(false)}
        />
      )}
    </>
  );
}
