import { useRef } from 'react';

import { useAdapters } from '../../contexts/AdaptersContext';

/** A code counts as scanned again after it was out of view for this long. */
const RESCAN_DELAY_MS = 2000;

/** The camera reports a code on every frame that shows it. This passes on only the first report. */
export function useDistinctScans(onScan: (text: string) => void): (text: string) => void {
  const { clock } = useAdapters();
  // A ref, because several reports can arrive before the next render.
  const lastSeenTimes = useRef(new Map<string, number>());

  return (text) => {
    const time = clock.getNow().getTime();
    const lastSeenTime = lastSeenTimes.current.get(text) ?? -Infinity;
    lastSeenTimes.current.set(text, time);
    if (time - lastSeenTime >= RESCAN_DELAY_MS) {
      onScan(text);
    }
  };
}
