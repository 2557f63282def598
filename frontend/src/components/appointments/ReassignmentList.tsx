import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReassignableBooking, ReassignmentOptions } from '../../api/generated';
import {
  CANCEL_CHOICE,
  isPossibleChoice,
  KEEP_CHOICE,
  type ReassignmentChoices,
} from '../../hooks/appointments/useReassignmentChoices';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { isClassSession } from '../../utils/appointments/scheduleEntry';
import { getFirstName } from '../../utils/names';
import { formatDateTime } from '../../utils/time';
import { buildEmployeeOption } from '../identity/employeeOption';
import {
  Banner,
  ListRow,
  RowGroup,
  Section,
  type SelectOption,
  SelectSheet,
  StatusPill,
} from '../ui';

const PAGE_SIZE = 20;

interface ReassignmentListProps extends ReassignmentOptions {
  title: string;
  /** That of the bookings' branch, which need not be the current one. */
  timezone: string;
  choices: ReassignmentChoices;
}

/** One branch's bookings, each with who takes it. Those that nobody can take come first. */
export function ReassignmentList({
  title,
  timezone,
  staff,
  bookings,
  choices,
}: ReassignmentListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selection, setSelection] = useState<{
    title: string;
    bookings: ReassignableBooking[];
    choice?: string;
  }>();
  const blockedBookings = bookings.filter(({ free_staff_ids }) => free_staff_ids.length === 0);
  const coverableBookings = bookings.filter(({ free_staff_ids }) => free_staff_ids.length > 0);

  const options: SelectOption<string>[] = [
    ...staff.map(buildEmployeeOption),
    { value: KEEP_CHOICE, label: t('reassignment.keep'), description: t('reassignment.keepHint') },
    { value: CANCEL_CHOICE, label: t('reassignment.cancel') },
  ];

  function renderChoice(booking: ReassignableBooking) {
    const choice = choices.getChoice(booking);
    const colleague = staff.find(({ id }) => id === choice);
    if (colleague) {
      return (
        <StatusPill
          tone="primary"
          label={t('reassignment.toColleague', { name: getFirstName(colleague.name) })}
        />
      );
    }
    if (choice === CANCEL_CHOICE) {
      return <StatusPill tone="error" label={t('common.actions.cancel')} />;
    }
    return (
      <StatusPill
        tone="warning"
        label={t(
          booking.free_staff_ids.length > 0 ? 'reassignment.keep' : 'reassignment.nobodyFree',
        )}
      />
    );
  }

  function renderBooking(booking: ReassignableBooking) {
    const { record } = booking;
    const when = formatDateTime(record.start_at, timezone);
    const [name, description] = isClassSession(record)
      ? [
          record.service_name,
          t('reassignment.classAttendance', {
            booked_count: record.booked_count,
            capacity: record.capacity,
          }),
        ]
      : [formatAttendeeName(record), record.service_name];
    return (
      <ListRow
        key={record.id}
        title={name}
        subtitle={`${when}\n${description}`}
        trailing={renderChoice(booking)}
        onPress={() =>
          setSelection({ title: when, bookings: [booking], choice: choices.getChoice(booking) })
        }
      />
    );
  }

  return (
    <Section
      title={title}
      action={{
        label: t('reassignment.changeAll'),
        onPress: () => setSelection({ title: t('reassignment.changeAllTitle'), bookings }),
      }}
    >
      {blockedBookings.length > 0 && (
        <Banner
          tone="warning"
          title={t('reassignment.blocked', { count: blockedBookings.length })}
          message={t('reassignment.blockedHint')}
        />
      )}
      <RowGroup>
        {[...blockedBookings, ...coverableBookings].slice(0, visibleCount).map(renderBooking)}
        {bookings.length > visibleCount && (
          <ListRow
            title={t('reassignment.showMore', { count: bookings.length - visibleCount })}
            titleColor="primary"
            hasChevron={false}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
      {selection && (
        <SelectSheet
          title={selection.title}
          options={options.filter(({ value }) =>
            selection.bookings.some((booking) => isPossibleChoice(booking, value)),
          )}
          value={selection.choice}
          onSelect={(choice) => choices.applyChoice(selection.bookings, choice)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Section>
  );
}
