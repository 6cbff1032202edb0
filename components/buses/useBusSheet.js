import { useState } from 'react';

import { withoutFigures } from '../../functions/common/Buses.js';
import { busKey } from '../../includes/live/LiveBuses.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import BusSheet from './BusSheet.js';

/**
 * The sheet of a list of `buses` that came in a `result`, as `{open(bus), sheet}`. It follows its bus through
 * refreshes, and stays open when that leaves the list, as it does just when the rider steps aboard.
 */
export function useBusSheet(buses, { answer, fetchedAt }, { from, to }) {
    const [opened, setOpened] = useState(null);
    const sheet = opened && (
        <BusSheet
            stopId={from.id}
            stopName={from.name}
            to={to}
            bus={buses.find(bus => busKey(bus) === busKey(opened.bus)) ?? withoutFigures(opened.bus)}
            line={opened.line}
            alerts={answer?.alerts}
            fetchedAt={fetchedAt}
            onClose={() => setOpened(null)}
        />
    );
    return { open: bus => setOpened({ bus, line: lineWithId(answer.lines, bus.lineId) }), sheet };
}
