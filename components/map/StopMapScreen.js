import { stopCall, useAnswer } from '../../includes/hooks/useAnswer.js';
import { stopContent } from '../../includes/MapContent.js';
import { useColors } from '../../includes/Theme.js';
import Loaded from '../ui/Loaded.js';
import Page, { Still } from '../ui/Page.js';
import MapFrame from './MapFrame.js';

export default function StopMapScreen({ route: { params } }) {
    const colors = useColors();
    const call = useAnswer(...stopCall(params.stopId));
    return (
        <Page title={params.stopName}>
            {call.answer ? (
                <MapFrame {...stopContent(call.answer.stop, params.pole, colors)} />
            ) : (
                <Still>
                    <Loaded call={call} />
                </Still>
            )}
        </Page>
    );
}
