import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync, waitFor } from '@testing-library/react-native';

import { AccountProvider } from './AccountContext';
import { buildMembership } from '../../test/builders';
import {
  getAccountQueryKey,
  getHomeQueryKey,
  listNotificationsQueryKey,
} from '../api/generated/@tanstack/react-query.gen';

jest.mock('./SessionContext', () => ({ useSession: () => ({ token: 'token' }) }));

function buildAccount(...branchIds) {
  return { memberships: branchIds.map((id) => buildMembership({ branch: { id } })) };
}

test('losing a branch drops its data and the inbox, and keeps the other branch', async () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });
  const queryKeys = [
    getHomeQueryKey({ path: { branch_id: 'central' } }),
    getHomeQueryKey({ path: { branch_id: 'riverside' } }),
    listNotificationsQueryKey(),
  ];
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, 'data'));
  queryClient.setQueryData(getAccountQueryKey(), buildAccount('central', 'riverside'));
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <AccountProvider />
    </QueryClientProvider>,
  );

  await act(async () => queryClient.setQueryData(getAccountQueryKey(), buildAccount('central')));

  await waitFor(() =>
    expect(queryKeys.map((queryKey) => queryClient.getQueryData(queryKey))).toEqual([
      'data',
      undefined,
      undefined,
    ]),
  );
});
