import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../api/generated';
import { getFirstName } from '../../utils/names';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { RowTime } from '../appointments/RowTime';
import { ListRow, RowGroup, Section, StatusPill, type TextButtonProps } from '../ui';

interface EntrySectionProps {
  title: string;
  /** A seat stands for its whole class. */
  entries: AppointmentSummary[];
  action?: TextButtonProps;
}

export function EntrySection({ title, entries, action }: EntrySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderEntry(entry: AppointmentSummary) {
    const { class_session_id: classSessionId } = entry;
    if (classSessionId === null) {
      return <AppointmentRow key={entry.id} appointment={entry} />;
    }
    return (
      <ListRow
        key={classSessionId}
        leading={<RowTime startAt={entry.start_at} />}
        title={entry.service_name}
        subtitle={getFirstName(entry.staff_name)}
        trailing={<StatusPill tone="primary" label={t('classes.title')} />}
        hasChevron={false}
        onPress={() => navigation.navigate('ClassRoster', { classSessionId })}
      />
    );
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title} action={action}>
      <RowGroup>{entries.map(renderEntry)}</RowGroup>
    </Section>
  );
}
