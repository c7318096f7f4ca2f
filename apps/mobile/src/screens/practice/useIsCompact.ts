import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** True on a short screen, where a round is set tighter so that it needs no scrolling. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
