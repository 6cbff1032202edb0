import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LIVE } from '../../functions/common/Limits.js';
import { unique } from '../../functions/common/Lists.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { answerQuery } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { approachRequest } from '../../includes/live/useLiveBuses.js';
import { isListed, ringMsOf } from '../../includes/reminders/Reminder.js';
import { useServices, useStored } from '../../includes/Services.js';

function StopWatcher({ stopId }) {
    const services = useServices();
    const { data, isFetchedAfterMount, isError } = useQuery(answerQuery(services, ...approachRequest(stopId)));
    const answer = isFetchedAfterMount && !isError && data?.answer;
    useEffect(() => {
        if (answer) {
            const { knownBuses, notices, reminders } = services;
            const buses = [answer.buses, answer.leftEarly, answer.changed ?? []].flat();
            knownBuses.learn(buses);
            notices.saving(reminders.follow(stopId, buses.map(knownBuses.bestOf)));
        }
    }, [services, stopId, answer]);
    return null;
}

/** Keeps reminders in step with their buses while the app is open, whichever screen shows. */
export default function ReminderKeeper() {
    const reminders = useStored('reminders');
    const stopIds = useTicking(nowMs => {
        const isNear = reminder =>
            isListed(reminder, nowMs) && ringMsOf(reminder) <= nowMs + LIVE.dueMinutes * MINUTE_MS;
        return unique(reminders.filter(isNear).map(reminder => reminder.stopId)).join();
    });
    return stopIds
        .split(',')
        .filter(Boolean)
        .map(stopId => <StopWatcher key={stopId} stopId={stopId} />);
}
