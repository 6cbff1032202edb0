import { useState } from 'react';

import { unique } from '../../functions/common/Lists.js';
import { byPoleNumber } from '../../includes/approach/BusFilters.js';
import { stopCall, useAnswer } from '../../includes/hooks/useAnswer.js';
import { stopContent } from '../../includes/MapContent.js';
import { useColors } from '../../includes/Theme.js';
import { Chips } from '../ui/Choices.js';
import { Fixed } from '../ui/Content.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import MapFrame from './MapFrame.js';

/** A terminal's poles stand too close to read, so one can be picked out by its number. */
function PoleMap({ stop, given }) {
    const colors = useColors();
    const [label, setLabel] = useState(null);
    const labels = unique(stop.poles.map(pole => pole.label).filter(Boolean)).sort(byPoleNumber);
    const chosen = label ? stop.poles.find(pole => pole.label === label) : given;
    return (
        <>
            {labels.length > 1 && (
                <Fixed isPadded={false}>
                    <Chips
                        options={labels.map(value => ({ value, label: value }))}
                        value={label ?? given?.pole}
                        onChange={setLabel}
                    />
                </Fixed>
            )}
            <MapFrame key={label} {...stopContent(stop, chosen, colors)} />
        </>
    );
}

export default function StopMapScreen({ route: { params } }) {
    const call = useAnswer(...stopCall(params.stopId));
    return (
        <Page title={params.stopName}>
            {call.answer ? (
                <PoleMap stop={call.answer.stop} given={params.pole} />
            ) : (
                <Fixed>
                    <Loaded call={call} />
                </Fixed>
            )}
        </Page>
    );
}
