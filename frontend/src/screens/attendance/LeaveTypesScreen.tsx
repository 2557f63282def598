import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LeaveTypeResponse } from '../../api/generated';
import { listLeaveTypesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { LeaveTypeSheet } from '../../components/attendance/LeaveTypeSheet';
import {
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useItemEditor } from '../../hooks/useItemEditor';
import { describePaidShare } from '../../utils/attendance/text';

export function LeaveTypesScreen() {
  const { t } = useTranslation();
  const query = useQuery(listLeaveTypesOptions({ path: useBranch().path }));
  const editor = useItemEditor<LeaveTypeResponse>();
  const addAction = { label: t('attendance.leaveTypes.add'), onPress: editor.open };

  function renderLeaveTypes(leaveTypes: LeaveTypeResponse[]) {
    if (leaveTypes.length === 0) {
      return (
        <EmptyState
          illustration="sunny"
          title={t('attendance.leaveTypes.emptyTitle')}
          message={t('attendance.leaveTypes.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <RowGroup>
        {leaveTypes.map((leaveType) => (
          <ListRow
            key={leaveType.id}
            title={leaveType.name}
            detail={describePaidShare(leaveType.paid_percent)}
            onPress={() => editor.open(leaveType)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('attendance.leaveTypes.title')} />}
      fab={query.data?.length ? addAction : undefined}
      query={query}
    >
      <QueryView query={query}>{renderLeaveTypes}</QueryView>
      {editor.isOpen && <LeaveTypeSheet leaveType={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
