import { t } from './Text.js';

/** Home and work go by those words, whatever address they stand for. */
export const placeName = place =>
    ['home', 'work', 'currentLocation'].includes(place.kind) ? t(`place.${place.kind}`) : place.label;
