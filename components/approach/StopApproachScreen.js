import { useNavigation } from '@react-navigation/native';

import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { approachCall } from '../../includes/live/useLiveBuses.js';
import { clockTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button, IconButton } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column, Gap, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Page from '../ui/Page.js';
import ApproachingBuses from './ApproachingBuses.js';

/** These stand above the buses as well as below them, since a terminal lists hundreds. */
function useStopActions({ stopId, stopName }) {
    const navigation = useNavigation();
    const opens = screen => () => navigation.push(screen, { stopId, stopName });
    return [
        { icon: 'timetable', label: t('approach.seeTimetable'), onPress: opens('LinePicker') },
        { icon: 'map-outline', label: t('approach.seeMap'), onPress: opens('StopMap') }
    ];
}

function StopApproach({ call, stopId, actions, children }) {
    const footer = (
        <Column>
            <Gap />
            {call.answer && (
                <Label size="small" tone="muted" centred>
                    {t('approach.updated', { time: clockTime(call.fetchedAt) })}
                </Label>
            )}
            <Row wraps centred>
                {actions.map(action => (
                    <Button key={action.icon} kind="plain" {...action} />
                ))}
            </Row>
        </Column>
    );
    return (
        <Fixed fills>
            {children}
            <Loaded call={call}>
                {answer => <ApproachingBuses stopId={stopId} answer={answer} footer={footer} onRefresh={call.retry} />}
            </Loaded>
            {!call.answer && footer}
        </Fixed>
    );
}

export function StopApproachPane({ stopId, stopName }) {
    const call = useAnswer(...approachCall(stopId));
    const actions = useStopActions({ stopId, stopName });
    return (
        <StopApproach call={call} stopId={stopId} actions={actions}>
            <Heading size="headline" title={stopName}>
                <Row gap="none">
                    {actions.map(action => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </Row>
            </Heading>
        </StopApproach>
    );
}

export default function StopApproachScreen({ route: { params } }) {
    const call = useAnswer(...approachCall(params.stopId));
    const actions = useStopActions(params);
    return (
        <Page title={params.stopName} actions={actions} fetchedAt={call.fetchedAt}>
            <StopApproach call={call} stopId={params.stopId} actions={actions} />
        </Page>
    );
}
