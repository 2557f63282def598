import { useTranslation } from 'react-i18next';

import { RosterRow } from './RosterRow';
import type { ClassSessionDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useRosterActions } from '../../hooks/classes/useRosterActions';
import { isClassFull } from '../../utils/classes/classState';
import { formatDateTime } from '../../utils/time';
import { Button, RowGroup, Section, StatusPill } from '../ui';

export function WaitlistSection({ classSession }: { classSession: ClassSessionDetail }) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const { promoteEntry, withdrawEntry, isPending } = useRosterActions(classSession);

  if (classSession.waitlist.length === 0) {
    return null;
  }
  return (
    <Section title={t('classes.waitlist.title')}>
      <RowGroup>
        {classSession.waitlist.map((entry, index) => (
          <RosterRow
            key={entry.id}
            leading={<StatusPill tone="warning" label={String(index + 1)} />}
            title={entry.customer_name}
            subtitle={t('classes.waitlist.since', {
              when: formatDateTime(entry.created_at, timezone),
            })}
            onRemove={() => withdrawEntry(entry)}
          >
            {!isClassFull(classSession) && (
              <Button
                variant="secondary"
                label={t('classes.waitlist.promote')}
                isCompact
                isDisabled={isPending}
                onPress={() => promoteEntry(entry)}
              />
            )}
          </RosterRow>
        ))}
      </RowGroup>
    </Section>
  );
}
