import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LIVE } from '../../functions/common/Limits.js';
import { unique } from '../../functions/common/Lists.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { answerQuery } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { approachCall } from '../../includes/live/useLiveBuses.js';
import { useServices, useStored } from '../../includes/Services.js';

function StopWatcher({ stopId }) {
    const services = useServices();
    const { data, isFetchedAfterMount, isError } = useQuery(answerQuery(services, ...approachCall(stopId)));
    const buses = isFetchedAfterMount && !isError && data?.answer.buses;
    useEffect(() => {
        if (buses) {
            services.notices.saving(services.reminders.follow(stopId, buses));
        }
    }, [services, stopId, buses]);
    return null;
}

/** Keeps reminders in step with their buses while the app is open, whichever screen shows. */
export default function ReminderKeeper() {
    const reminders = useStored('reminders');
    const stopIds = useTicking(nowMs => {
        const isNear = ({ departAt }) =>
            Date.parse(departAt) > nowMs && Date.parse(departAt) <= nowMs + LIVE.dueMinutes * MINUTE_MS;
        return unique(reminders.filter(isNear).map(reminder => reminder.stopId)).join();
    });
    return stopIds
        .split(',')
        .filter(Boolean)
        .map(stopId => <StopWatcher key={stopId} stopId={stopId} />);
}
