import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 900;

/** Whether the window has room for two panes, as on a desktop or a tablet in landscape. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
