import { dotted, duration } from '../text/Format.js';
import { poleName } from '../text/LineWords.js';
import { placeName } from '../text/PlaceWords.js';
import { t } from '../text/Text.js';
import { fareAside, fareOf, timeOn } from './JourneyWords.js';
import { legsOf } from './Legs.js';

/** A longer wait is given as a time of day. */
const LONGEST_COUNT = 99;

/** On a long last hop it is too soon to ask for the button. */
const PRESS_WITHIN_MINUTES = 10;

const walking = minutes => [t('journey.onFoot'), minutes, t('time.minuteUnit')];

/** A time as an answer. Its day, such as 翌, is the lead, because in the figure's size it would not fit a small phone. */
const timed = (time, unit) => [...time.split(/ ?(\d+:\d+)/, 2), unit];

/** Most buses take the fare at the door on the way out, so it stays in view. */
const gettingOff = ({ calls, rides }) => t('journey.getOffFirst', { name: calls.at(-1).name }) + fareAside(rides);

function whereTheBusIs({ basis, minutesLeft, delayMinutes }, { stopsAway, time }) {
    if (stopsAway === 0) {
        return t('bus.here');
    }
    if (stopsAway > 0) {
        return ['', stopsAway, t('journey.stopsAwayUnit')];
    }
    if (minutesLeft === 0) {
        return t(basis === 'timetable' && delayMinutes > 0 ? 'journey.overdue' : 'journey.dueToLeave');
    }
    return minutesLeft > LONGEST_COUNT
        ? timed(time, t('bus.departsMark'))
        : [t('bus.in'), minutesLeft, t('time.minuteUnit')];
}

function beforeBoarding(legs, guidance, { today, bus }) {
    const { stage, legIndex, minutesLeft, minutesToLeave, walkMinutes, delayMinutes } = guidance;
    const { calls, rides } = legs[legIndex];
    const isOverdue = guidance.basis === 'timetable' && minutesLeft === 0 && delayMinutes > 0;
    const time = timeOn(today, guidance.minutes[0] - (isOverdue ? delayMinutes : 0));
    const isChanging = stage === 'walk' && legIndex > 0;
    const stopsAway = bus.approach?.stopsAway;
    const isCountedDown =
        stage === 'leave' || (stage === 'wait' && !Number.isInteger(stopsAway) && minutesLeft <= LONGEST_COUNT);
    const leaveTime = timeOn(today, guidance.leaveMinute);
    const answers = {
        leave:
            minutesToLeave > LONGEST_COUNT
                ? timed(leaveTime, t('journey.leaves'))
                : [t('bus.in'), minutesToLeave, t('journey.leaveUnit')],
        walk: walking(walkMinutes),
        wait: whereTheBusIs(guidance, { stopsAway, time })
    };
    const departs = answers[stage].at(-1) !== t('bus.departsMark') && t('bus.departs', { time });
    const wait = minutesLeft > 0 && !isCountedDown && t('bus.inTime', { time: duration(minutesLeft) });
    return {
        before: isChanging && gettingOff(legs[legIndex - 1]),
        place: calls[0],
        verb: t(stage === 'walk' ? 'journey.walkTo' : 'journey.departsFrom'),
        pole: bus.newPole ?? poleName(rides[0]),
        answer: answers[stage],
        facts: dotted(
            stage === 'leave' && t('route.walk', { minutes: walkMinutes }),
            [departs, wait].filter(Boolean).join(' '),
            !isChanging && fareOf(rides)
        ),
        warning: (guidance.isTooFar && t('journey.tooFar')) || (isOverdue && t('journey.overdueNote'))
    };
}

function onBoard(legs, guidance, { today }) {
    const { stage, minutesLeft, stopsLeft, isEstimate } = guidance;
    const { calls, rides } = legs[guidance.legIndex];
    const left = minutesLeft > 0 && stage !== 'arrive' ? ` ${t('bus.inTime', { time: duration(minutesLeft) })}` : '';
    const time = timeOn(today, guidance.minutes.at(-1));
    const answers = {
        ride:
            stopsLeft === null
                ? timed(time, t('bus.arrivesMark'))
                : [(isEstimate ? t('journey.about') : '') + t('bus.in'), stopsLeft, t('journey.stopsUnit')],
        alight: t('journey.alight'),
        due: t('journey.due'),
        arrive: t('journey.arrived')
    };
    return {
        place: calls.at(-1),
        verb: stage === 'ride' || stage === 'due' ? t('journey.alightsAt') : '',
        answer: answers[stage],
        facts: dotted(t('bus.arrives', { time }) + left, fareOf(rides)),
        warning: stage === 'alight' && minutesLeft <= PRESS_WITHIN_MINUTES && t('journey.pressButton')
    };
}

/**
 * What a stage's card says, from top to bottom: `before`, a `place` (`{name, reading}`) with its `verb`, the `pole`,
 * the `answer` in the largest type (a phrase, or `[lead, figure, unit]`), `facts` and a `warning`. `known` has the
 * calendar day `today`, and what live data says of the `bus`.
 */
export function stageWords(itinerary, guidance, known) {
    const legs = legsOf(itinerary);
    if (guidance.stage === 'arrive' && itinerary.lastWalkMinutes > 0) {
        return {
            before: gettingOff(legs.at(-1)),
            place: { name: placeName(itinerary.to) },
            verb: t('journey.walkTo'),
            answer: walking(itinerary.lastWalkMinutes),
            facts: t('bus.arrives', { time: timeOn(known.today, guidance.minutes.at(-1) + itinerary.lastWalkMinutes) })
        };
    }
    return (guidance.isRiding ? onBoard : beforeBoarding)(legs, guidance, known);
}
