import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../contexts/AdaptersContext';

/** The phone's permission for push. It is read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { pushNotifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushNotifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate: enablePush } = useMutation({
    mutationFn: () =>
      permission === 'blocked'
        ? pushNotifications.openSettings()
        : pushNotifications.requestPermission(),
    onSettled: () => refetch(),
  });
  return { permission, enablePush };
}
