import { pairTitle } from '../rides/RideWords.js';
import { dotted } from '../text/Format.js';
import { lineTag } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { useWeeks } from '../timetable/useWeeks.js';
import { isPair, pairOf } from './Targets.js';

/** What a clip shows, in words that tell it from another of the same name: its two Stops, or its lines and their way. */
export function useAboutClip(clip) {
    const { name, stopId, stopName, directions = {}, headsign } = clip;
    const { weeks = [] } = useWeeks({ stopId, directions });
    if (isPair(clip)) {
        return name === pairTitle(pairOf(clip)) ? t('clips.anyLine') : pairTitle(pairOf(clip));
    }
    return dotted(name !== stopName && stopName, ...weeks.map(week => lineTag(week.line)), headsign) || stopName;
}
