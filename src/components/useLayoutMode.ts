import {useWindowDimensions} from 'react-native';

/** Both widths are in points divided by the font scale, which measures the room for text. */
const MIN_REGULAR_WIDTH = 350;
const MIN_ROW_WIDTH = 270;

type LayoutMode = {
  /** A small phone or enlarged text: shorten labels and let titles wrap. */
  isNarrow: boolean;
  /** Much enlarged text: move what sits beside a title to a line of its own. */
  isStacked: boolean;
};

export function useLayoutMode(): LayoutMode {
  const {width, fontScale} = useWindowDimensions();
  const textWidth = width / fontScale;
  return {
    isNarrow: textWidth < MIN_REGULAR_WIDTH,
    isStacked: textWidth < MIN_ROW_WIDTH,
  };
}
