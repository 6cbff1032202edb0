import { useWindowDimensions } from 'react-native';

/** iOS goes on to more than three times, which the app's text does not follow. */
export const MOST_TEXT_SCALE = 2;

/** How much larger than normal the rider's setting makes the app's text. */
export const useTextScale = () => Math.min(MOST_TEXT_SCALE, useWindowDimensions().fontScale);
