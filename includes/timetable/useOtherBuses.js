import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { dateOfDay } from '../../functions/common/Time.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useIsRecent } from '../hooks/useIsRecent.js';
import { useTicking, useToday } from '../hooks/useTicking.js';
import { expectedTime } from '../live/BusStatus.js';
import { useBusesNow } from '../live/useLiveBuses.js';
import { useIsOffline } from '../Services.js';
import { lineTag, lineWithId, poleName } from '../text/LineWords.js';
import { t } from '../text/Text.js';

const pairsOf = choice => Object.entries(choice).flatMap(([lineId, ids]) => ids.map(id => `${lineId}.${id}`));

function sentenceOf({ to, isPartWay, lines }, bus) {
    const words = { stop: to.name, line: lineTag(lineWithId(lines, bus.lineId)), time: expectedTime(bus) };
    const aside = poleName(bus) ? t('common.aside', { text: poleName(bus) }) : '';
    return t(isPartWay ? 'timetable.others.partWay' : 'timetable.others.wholeWay', words) + aside;
}

/**
 * For a timetable that has no more buses on a `day`: `text` names the next bus of another line that goes there, `to`
 * the Stop that it reaches. Until the backend has said that there is none, `text` says that this is not known.
 */
export function useOtherBusesNotice({ stopId, directions }, weeks, { enabled, day }) {
    const today = useToday();
    const isOffline = useIsOffline();
    const isWanted = Boolean(enabled && weeks?.length);
    const result = useAnswer(
        'otherBuses',
        { stopId, directions: pairsOf(directions).join(), date: dateOfDay(day ?? today) },
        { enabled: isWanted, isLive: true }
    );
    const { answer } = result;
    const isRecent = useIsRecent(result);
    const buses = useBusesNow(answer?.buses);
    const next = useTicking(nowMs => buses.findIndex(bus => isStillToCome(bus, nowMs) && !isCalledOff(bus)));
    if (isWanted && next >= 0) {
        return { text: sentenceOf(answer, buses[next]), to: answer.to };
    }
    if (!isWanted || !weeks.some(week => week.hasOtherLines) || (isRecent && buses.length === 0)) {
        return {};
    }
    return { text: t(isOffline || result.error ? 'timetable.others.unknown' : 'timetable.others.checking') };
}

/** The notice's text alone, or null, for a card. */
export const useOtherBuses = (...request) => useOtherBusesNotice(...request).text ?? null;
