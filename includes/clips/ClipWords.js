import { unique } from '../../functions/common/Lists.js';
import { expectedTime } from '../live/BusStatus.js';
import { dotted } from '../text/Format.js';
import { boundFor } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** The two buses after the first and the day's last, each with its destination if that is another. */
export function afterThat([first, ...later]) {
    const last = later.at(-1);
    const named = last ? unique([...later.slice(0, 2), last]) : [];
    const described = named.map((bus, at) => {
        const key = bus === last ? 'last' : ['second', 'third'][at];
        const aside = bus.headsign === first.headsign ? '' : t('common.aside', { text: boundFor(bus.headsign) });
        return t(`clips.${key}`, { time: expectedTime(bus) }) + aside;
    });
    return dotted(...described) || t('timetable.lastBus');
}
