import { useState } from 'react';

import { t } from '../../includes/text/Text.js';
import { Scroller, Fixed } from '../ui/Content.js';
import Page from '../ui/Page.js';
import SearchField from './SearchField.js';
import StopResults, { RecentStops } from './StopResults.js';
import { usePickerAnswer } from './usePicker.js';

/** Opens the chosen stop in the `next` screen, or else hands it back to the form that asked. */
export default function StopSearchScreen({ navigation, route }) {
    const { next, nextParams, title = t('search.stopTitle') } = route.params;
    const [text, setText] = useState('');
    const answer = usePickerAnswer();
    const pick = stop =>
        next ? navigation.push(next, { ...nextParams, stopId: stop.id, stopName: stop.name }) : answer(stop);
    return (
        <Page title={title}>
            <Fixed>
                <SearchField autoFocus hint={t('search.stopHint')} onSearch={setText} />
            </Fixed>
            {text ? (
                <StopResults text={text} onPick={pick} />
            ) : (
                <Scroller>
                    <RecentStops onPick={pick} />
                </Scroller>
            )}
        </Page>
    );
}
