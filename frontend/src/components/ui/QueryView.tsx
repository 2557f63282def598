import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';
import { getErrorMessage, getFailure, isConnectionError } from '../../api/errors';

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  isPlaceholderData?: boolean;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** Returns the loaded data, unless the server has since answered that the record is gone. */
export function getCurrentData<Data>(query: QueryState<Data>): Data | undefined {
  return getFailure(query.error).code === 'not_found' ? undefined : query.data;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const data = getCurrentData(query);
  const isOffline = query.isPaused || isConnectionError(query.error);

  // Offline, the placeholder from an earlier search would stay and pass for this one's result.
  if (data !== undefined && !(isOffline && query.isPlaceholderData)) {
    return children(data);
  }
  if (!query.error && !isOffline) {
    return skeleton;
  }
  return (
    <EmptyState
      illustration={isOffline ? 'cloud-offline' : 'warning'}
      title={t(isOffline ? 'common.states.offlineTitle' : 'common.states.errorTitle')}
      message={isOffline ? t('common.states.offlineMessage') : getErrorMessage(query.error)}
      action={{
        label: t('common.actions.tryAgain'),
        isLoading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
