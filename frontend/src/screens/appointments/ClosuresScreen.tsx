import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ClosureResponse } from '../../api/generated';
import { listClosuresOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ClosureSheet } from '../../components/appointments/availability/ClosureSheet';
import { HeadOfficeNotice } from '../../components/organization/HeadOfficeNotice';
import {
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useToday } from '../../hooks/useNow';
import { formatDateRange } from '../../utils/dateRange';

export function ClosuresScreen() {
  const { t } = useTranslation();
  const { path, isHeadOfficeLocked } = useBranch();
  const today = useToday();
  const query = useQuery(listClosuresOptions({ path }));
  const editor = useItemEditor<ClosureResponse>();
  const addAction = isHeadOfficeLocked
    ? undefined
    : { label: t('availability.closures.add'), onPress: editor.open };

  function renderClosures(closures: ClosureResponse[]) {
    if (closures.length === 0) {
      return (
        <EmptyState
          illustration="storefront"
          title={t('availability.closures.emptyTitle')}
          message={t('availability.closures.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <RowGroup>
        {closures.map((closure) => (
          <ListRow
            key={closure.id}
            icon="calendar-clear-outline"
            title={formatDateRange(closure)}
            subtitle={closure.reason}
            trailing={
              closure.first_date <= today && <StatusPill tone="warning" label={t('common.today')} />
            }
            onPress={isHeadOfficeLocked ? undefined : () => editor.open(closure)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('availability.closures.title')} />}
      fab={query.data?.length ? addAction : undefined}
      query={query}
    >
      {isHeadOfficeLocked && <HeadOfficeNotice />}
      <QueryView query={query}>{renderClosures}</QueryView>
      {editor.isOpen && <ClosureSheet closure={editor.item} onClose={editor.close} />}
    </Screen>
  );
}
