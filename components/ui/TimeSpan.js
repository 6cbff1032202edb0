import { spanTimes } from '../../includes/text/RouteWords.js';
import { t } from '../../includes/text/Text.js';
import Label, { Small } from './Label.js';

/** 8:50発 → 9:21着. A time that is not on `day` says so. */
export default function TimeSpan({ journey, day }) {
    const [departs, arrives] = spanTimes(journey, day);
    return (
        <Label size="headline" bold>
            {departs}
            <Small>{t('bus.departsMark')}</Small>
            {` → ${arrives}`}
            <Small>{t('bus.arrivesMark')}</Small>
        </Label>
    );
}
