import { useState } from 'react';

import { stopRequest } from '../../includes/hooks/useAnswer.js';
import { approachRequest } from '../../includes/live/useLiveBuses.js';
import { useKnownPosition } from '../../includes/search/useKnownPosition.js';
import { useStopsAround } from '../../includes/search/useStopsAround.js';
import { t } from '../../includes/text/Text.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller, Fixed } from '../ui/Content.js';
import Page from '../ui/Page.js';
import MapRow from './MapRow.js';
import SearchField from './SearchField.js';
import StopResults from './StopResults.js';
import Suggestions from './Suggestions.js';
import { usePickerAnswer } from './usePicker.js';

/** What each `next` screen asks about its Stop. */
const REQUESTS = { LinePicker: stopRequest, StopApproach: approachRequest };

/** Opens the chosen stop in the `next` screen, or else hands it back to the form that asked. */
export default function StopSearchScreen({ navigation, route }) {
    const { next, title = t('search.stopTitle') } = route.params;
    const [text, setText] = useState('');
    const located = useKnownPosition();
    const around = useStopsAround(located.position);
    const answer = usePickerAnswer();
    const pick = stop => (next ? navigation.push(next, { stopId: stop.id, stopName: stop.name }) : answer(stop));
    return (
        <Page title={title}>
            <Fixed>
                <SearchField autoFocus hint={t('search.stopHint')} onSearch={setText} />
            </Fixed>
            {text ? (
                <StopResults text={text} located={located} nextRequest={REQUESTS[next]} onPick={pick} />
            ) : (
                <Scroller>
                    <RowsCard>
                        <MapRow params={route.params} />
                    </RowsCard>
                    <Suggestions around={around} position={located.position} onPickStop={pick} />
                </Scroller>
            )}
        </Page>
    );
}
