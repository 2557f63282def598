import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ClassSessionSummary } from '../../api/generated';
import { describeEntry } from '../../utils/appointments/scheduleEntry';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { RowTime } from '../appointments/RowTime';
import { ListRow } from '../ui';
import { ClassStatePill } from './ClassStatePill';

interface ClassSessionRowProps {
  classSession: ClassSessionSummary;
  /** For a list that spans several days. */
  hasDate?: boolean;
  isDisabled?: boolean;
}

export function ClassSessionRow({ classSession, hasDate, isDisabled }: ClassSessionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, start_at, staff_name, waitlist_count, is_cancelled } = classSession;
  const { title, subtitle: occupancy } = describeEntry(classSession);
  return (
    <ListRow
      leading={<RowTime startAt={start_at} hasDate={hasDate} />}
      title={title}
      titleColor={is_cancelled ? 'onSurfaceVariant' : 'onSurface'}
      subtitle={joinDetails(
        !is_cancelled && occupancy,
        waitlist_count > 0 && t('classes.waitingCount', { waitlist_count }),
        getFirstName(staff_name),
      )}
      trailing={<ClassStatePill classSession={classSession} />}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('ClassRoster', { classSessionId: id })}
    />
  );
}
