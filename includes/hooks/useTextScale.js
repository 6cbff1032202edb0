import { useWindowDimensions } from 'react-native';

/** iOS goes on to more than three times, which the app's text does not follow. */
export const MOST_TEXT_SCALE = 2;

/** How much larger than normal the rider's setting makes the app's text. */
export const useTextScale = () => Math.min(MOST_TEXT_SCALE, useWindowDimensions().fontScale);

/** Whether text is so large that, beside a badge or a figure, it would be left a character or two to the line. */
export const useIsLargeText = () => useTextScale() > 1.3;
