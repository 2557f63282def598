import { useWindowDimensions } from 'react-native';

/** Returns a `numberOfLines` that enlarged text lifts, so that it wraps instead of being cut off. */
export function useLineLimit(lineCount: number): number | undefined {
  return useWindowDimensions().fontScale > 1 ? undefined : lineCount;
}
