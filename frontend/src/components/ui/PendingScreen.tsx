import type { ReactNode } from 'react';

import { type QueryState, QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PendingScreenProps {
  title?: string;
  query: QueryState;
  skeleton?: ReactNode;
}

/** The loading, offline or error state of a screen whose header or footer needs the data. */
export function PendingScreen({ title, query, skeleton }: PendingScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
