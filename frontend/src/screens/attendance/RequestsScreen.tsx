import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestKind } from '../../api/generated';
import { listOwnRequestsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { LeaveSheet } from '../../components/attendance/requests/LeaveSheet';
import { OvertimeSheet } from '../../components/attendance/requests/OvertimeSheet';
import { requestIcons, RequestRow } from '../../components/attendance/requests/RequestRow';
import {
  ActionTiles,
  DatePickerSheet,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  Section,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useToday } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function RequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, employee, hasPermission } = useBranch();
  const { showToast } = useFeedback();
  const today = useToday();
  const query = usePagedQuery(listOwnRequestsInfiniteOptions({ path }));
  const [newKind, setNewKind] = useState<RequestKind>();
  const closeSheet = () => setNewKind(undefined);

  function handleSent(): void {
    closeSheet();
    showToast({ title: t('attendance.requests.sent') });
  }

  const actions = Object.values(RequestKind)
    .filter((kind) => kind !== 'correction' || hasPermission('punches_own'))
    .map((kind) => ({
      label: t(`attendance.requests.kinds.${kind}`),
      icon: requestIcons[kind],
      onPress: () => setNewKind(kind),
    }));

  return (
    <Screen
      header={<ScreenHeader title={t('attendance.requests.title')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          <Section title={t('attendance.requests.new')}>
            <ActionTiles actions={actions} />
          </Section>
        }
        buildSections={(items) =>
          items.length > 0 ? [{ key: 'own', title: t('attendance.requests.own'), items }] : []
        }
        renderRow={(request) => <RequestRow request={request} />}
        emptyState={
          <EmptyState
            illustration="document-text"
            title={t('attendance.requests.emptyTitle')}
            message={t('attendance.requests.emptyMessage')}
          />
        }
      />
      {newKind === 'leave' && <LeaveSheet onSent={handleSent} onClose={closeSheet} />}
      {newKind === 'overtime' && <OvertimeSheet onSent={handleSent} onClose={closeSheet} />}
      {newKind === 'correction' && (
        <DatePickerSheet
          title={t('attendance.requests.correctionDay')}
          date={today}
          today={today}
          isDateDisabled={(date) => date > today}
          onChange={(date) =>
            navigation.navigate('AttendanceDay', { employeeId: employee.id, date })
          }
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
