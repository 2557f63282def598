import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { useBranch } from '../contexts/BranchContext';
import { getLocalTime } from '../utils/time';

const TICK_INTERVAL_MS = 20_000;

/** Returns the current time, and re-renders often enough for a display in minutes. */
export function useNow(): Date {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}

/** Returns today's date at the current branch. */
export function useToday(): string {
  return getLocalTime(useNow(), useBranch().timezone).date;
}
