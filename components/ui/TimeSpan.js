import { spanTimes } from '../../includes/route/RouteWords.js';
import { t } from '../../includes/text/Text.js';
import { Figure, FigureLine } from './Label.js';

/** 8:50発 → 9:21着. A time that is not on `day` says so. */
export default function TimeSpan({ span, day }) {
    const [departs, arrives] = spanTimes(span, day);
    return (
        <FigureLine>
            <Figure>{departs}</Figure>
            {t('bus.departsMark')}
            <Figure>{` → ${arrives}`}</Figure>
            {t('bus.arrivesMark')}
        </FigureLine>
    );
}
