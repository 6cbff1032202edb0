import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { withoutFigures } from '../../functions/common/Buses.js';
import { busKey } from '../../includes/live/LiveBuses.js';
import BusSheet from './BusSheet.js';

const CLOSED = { bus: null, line: null };

function OpenedSheet({ opened, buses, result, from, to }) {
    const { bus, line } = useStore(opened);
    return (
        bus && (
            <BusSheet
                stopId={from.id}
                stopName={from.name}
                to={to}
                bus={buses.find(listed => busKey(listed) === busKey(bus)) ?? withoutFigures(bus)}
                line={line}
                alerts={result.answer?.alerts}
                fetchedAt={result.fetchedAt}
                onClose={() => opened.setState(CLOSED)}
            />
        )
    );
}

/**
 * The sheet of a list of `buses` that came in a `result`, as `{open({bus, line}), sheet}`. It follows its bus through
 * refreshes, and stays open when that leaves the list, as it does just when the rider steps aboard.
 */
export function useBusSheet(buses, result, { from, to }) {
    // In a store, so that opening the sheet does not draw the list behind it again.
    const [opened] = useState(() => createStore(() => CLOSED));
    return {
        open: opened.setState,
        sheet: <OpenedSheet opened={opened} buses={buses} result={result} from={from} to={to} />
    };
}
