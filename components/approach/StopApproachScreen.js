import { useNavigation } from '@react-navigation/native';

import { targetOfPair } from '../../includes/clips/Targets.js';
import { t } from '../../includes/text/Text.js';
import ClipButton from '../clips/ClipButton.js';
import { IconButton } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import Deferred from '../ui/Deferred.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import Page from '../ui/Page.js';
import AllBuses from './AllBuses.js';
import BusesToStop from './BusesToStop.js';
import DestinationField from './DestinationField.js';
import { useStopBoard } from './useStopBoard.js';

function useStopActions({ stopId, stopName }) {
    const navigation = useNavigation();
    const opens = screen => () => navigation.push(screen, { stopId, stopName });
    return [
        { icon: 'timetable', label: t('approach.seeTimetable'), onPress: opens('LinePicker') },
        { icon: 'map-outline', label: t('approach.seeMap'), onPress: opens('StopMap') }
    ];
}

function StopBoard({ board: { from, to, result, chooseDestination, clearDestination } }) {
    return (
        <>
            <Fixed fills>
                {!result.answer?.setDownOnly && (
                    <DestinationField to={to} onPress={chooseDestination} onClear={clearDestination} />
                )}
                <Deferred key={to?.id} isUrgent={!to}>
                    {to ? (
                        <BusesToStop result={result} from={from} to={to} />
                    ) : (
                        <AllBuses result={result} from={from} />
                    )}
                </Deferred>
            </Fixed>
            {to && (
                <Fixed>
                    <ClipButton target={targetOfPair({ from, to })} />
                </Fixed>
            )}
        </>
    );
}

export function StopApproachPane(params) {
    const board = useStopBoard(params);
    const actions = useStopActions(params);
    return (
        <>
            <Fixed>
                <Row gap="none">
                    <Column fills>
                        <Heading size="headline" title={params.stopName} />
                        <Label size="small" tone="muted">
                            {board.stop?.reading}
                        </Label>
                    </Column>
                    {actions.map(action => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </Row>
            </Fixed>
            <StopBoard board={board} />
        </>
    );
}

export default function StopApproachScreen({ route: { params } }) {
    const board = useStopBoard(params);
    const actions = useStopActions(params);
    return (
        <Page
            title={params.stopName}
            subtitle={board.stop?.reading}
            actions={actions}
            fetchedAt={board.result.fetchedAt}
        >
            <StopBoard board={board} />
        </Page>
    );
}
