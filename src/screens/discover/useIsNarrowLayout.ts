import {useWindowDimensions} from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on small phones, and on larger ones with enlarged text. */
export function useIsNarrowLayout(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
