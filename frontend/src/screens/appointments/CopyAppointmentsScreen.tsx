import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../api/errors';
import type { PlannedCopy } from '../../api/generated';
import { DateField, StepperField, SubmitButton } from '../../components/form';
import {
  Button,
  Icon,
  ListRow,
  QueryView,
  RowGroup,
  RowList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Stack,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { MAX_WEEK_COUNT, useCopyForm } from '../../hooks/appointments/useCopyForm';
import { getCopyKey } from '../../utils/appointments/copies';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatDate, formatTime, getLocalTime } from '../../utils/time';

export function CopyAppointmentsScreen({ route }: StaticScreenProps<{ appointmentIds: string[] }>) {
  const { appointmentIds } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useBranch();
  const { control, submission, previewQuery } = useCopyForm(appointmentIds, navigation.goBack);
  const { field: modeField } = useController({ control, name: 'mode' });
  const { sources = [], copies = [] } = previewQuery.data ?? {};

  const sections = sources.map(({ id, customer_name, start_at, staff_name }) => ({
    key: id,
    title: joinDetails(customer_name, formatTime(start_at, timezone), getFirstName(staff_name)),
    items: copies.filter((copy) => copy.source_id === id),
  }));

  const targetFields = (
    <Stack gap="md">
      <SegmentedControl
        options={[
          { value: 'date', label: t('schedule.copy.toDate') },
          { value: 'weekly', label: t('schedule.copy.weekly') },
        ]}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {modeField.value === 'date' ? (
        <DateField control={control} name="target_date" label={t('schedule.copy.targetDate')} />
      ) : (
        <RowGroup>
          <StepperField
            control={control}
            name="week_count"
            title={t('schedule.copy.weeks')}
            min={1}
            max={MAX_WEEK_COUNT}
          />
        </RowGroup>
      )}
    </Stack>
  );

  function renderFooter() {
    const skippedCount = copies.filter((copy) => copy.conflict).length;
    const count = copies.length - skippedCount;
    const label = t(`schedule.copy.${skippedCount > 0 ? 'submitAndSkip' : 'submit'}`, {
      count,
      skippedCount,
    });
    const isConfirmable = count > 0 && !previewQuery.isPlaceholderData;
    // A lost response may hide copies that were stored, and the retry reports those.
    return isConfirmable || submission.hasLostConnection || submission.isSubmitting ? (
      <SubmitButton submission={submission} submitLabel={label} />
    ) : (
      <Button label={label} isDisabled onPress={submission.submit} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('schedule.copy.title', { count: appointmentIds.length })} />}
      footer={renderFooter()}
      isScrollable={false}
    >
      <RowList<PlannedCopy>
        sections={sections}
        getKey={getCopyKey}
        renderRow={(copy) => <PlannedCopyRow copy={copy} />}
        header={targetFields}
        emptyState={<QueryView query={previewQuery}>{() => null}</QueryView>}
        refetch={previewQuery.refetch}
      />
    </Screen>
  );
}

function PlannedCopyRow({ copy: { start_at, conflict } }: { copy: PlannedCopy }) {
  const { t } = useTranslation();
  const title = formatDate(getLocalTime(start_at, useBranch().timezone).date, 'short');
  return conflict ? (
    <ListRow
      leading={<Icon name="alert-circle" color="warning" />}
      title={title}
      subtitle={describeFailure(conflict)}
      trailing={<StatusPill tone="warning" label={t('schedule.copy.skipped')} />}
    />
  ) : (
    <ListRow leading={<Icon name="checkmark-circle" color="success" />} title={title} />
  );
}
