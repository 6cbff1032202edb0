import { useState } from 'react';

import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Sheet } from '../ui/Dialogs.js';
import { Column } from '../ui/Layout.js';
import ChoiceRow from './ChoiceRow.js';

/** Lets the rider choose the one of an area's `stops` at which every card is timed. */
export default function StopChooser({ name, area, stops, onChange }) {
    const [isOpen, setOpen] = useState(false);
    const title = t('highway.choose', { name });
    function choose(chosen) {
        setOpen(false);
        onChange({ ...area, stops: chosen });
    }
    if (stops.length < 2 && area.stops.length === 0) {
        return null;
    }
    return (
        <>
            <Button
                fills
                kind="outlined"
                icon="chevron-down"
                label={name}
                spokenLabel={title}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet title={title} onClose={() => setOpen(false)}>
                    <Column role="radiogroup" aria-label={title}>
                        <ChoiceRow
                            title={t('highway.anyStop')}
                            isChosen={area.stops.length === 0}
                            onPress={() => choose([])}
                        />
                        {stops.map(stop => (
                            <ChoiceRow
                                key={stop.id}
                                title={stop.name}
                                isChosen={area.stops.some(({ id }) => id === stop.id)}
                                onPress={() => choose([stop])}
                            />
                        ))}
                    </Column>
                </Sheet>
            )}
        </>
    );
}
