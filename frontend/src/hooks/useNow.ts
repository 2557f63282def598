import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Clock } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import { useBranch } from '../contexts/BranchContext';
import { getLocalTime } from '../utils/time';

const TICK_INTERVAL_MS = 20_000;

/** Returns the time of `clock`, and re-renders often enough for a display in minutes. */
export function useClockTime(clock: Clock): Date {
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

export function useNow(): Date {
  return useClockTime(useAdapters().clock);
}

/** Returns today's date at the current branch. */
export function useToday(): string {
  return getLocalTime(useNow(), useBranch().timezone).date;
}
