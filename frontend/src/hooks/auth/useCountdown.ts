import { useEffect, useState } from 'react';

/** Counts against a deadline, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAt), 1000);
    return () => clearInterval(timer);
  }, [startedAt]);

  return {
    secondsLeft: Math.max(0, durationSeconds - Math.round(elapsedMs / 1000)),
    restartCountdown() {
      setStartedAt(Date.now());
      setElapsedMs(0);
    },
  };
}
