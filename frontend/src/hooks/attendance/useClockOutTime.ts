import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

/** When the employee last tapped Clock out on this phone with a break still to come. */
export function useClockOutTime(employeeId: string) {
  const queryClient = useQueryClient();
  const storageKey = `foyer.clockOutTime.${employeeId}`;
  const { data: clockOutTime = null } = useQuery({
    queryKey: [storageKey],
    queryFn: () => AsyncStorage.getItem(storageKey),
    networkMode: 'always',
  });

  async function saveClockOutTime(instant: string): Promise<void> {
    await AsyncStorage.setItem(storageKey, instant);
    queryClient.setQueryData([storageKey], instant);
  }

  return { clockOutTime, saveClockOutTime };
}
