import { useNavigation } from '@react-navigation/native';

import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { approachCall } from '../../includes/hooks/useLiveBuses.js';
import { clockTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column, Gap, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Page, { Still } from '../ui/Page.js';
import ApproachingBuses from './ApproachingBuses.js';

function StopApproach({ call, stopId, stopName, children }) {
    const navigation = useNavigation();
    const footer = (
        <Column>
            <Gap />
            {call.answer && (
                <Label size="small" tone="muted" centred>
                    {t('approach.updated', { time: clockTime(call.fetchedAt) })}
                </Label>
            )}
            <Row wraps centred>
                <Button
                    kind="plain"
                    icon="timetable"
                    label={t('approach.seeTimetable')}
                    onPress={() => navigation.push('LinePicker', { stopId, stopName })}
                />
                <Button
                    kind="plain"
                    icon="map-outline"
                    label={t('approach.seeMap')}
                    onPress={() => navigation.push('StopMap', { stopId, stopName })}
                />
            </Row>
        </Column>
    );
    return (
        <Still fills>
            {children}
            <Loaded call={call}>
                {answer => <ApproachingBuses stopId={stopId} answer={answer} footer={footer} onRefresh={call.retry} />}
            </Loaded>
            {!call.answer && footer}
        </Still>
    );
}

export function StopApproachPane({ stopId, stopName }) {
    const call = useAnswer(...approachCall(stopId));
    return (
        <StopApproach call={call} stopId={stopId} stopName={stopName}>
            <Heading size="headline" title={stopName} />
        </StopApproach>
    );
}

export default function StopApproachScreen({ navigation, route: { params } }) {
    const call = useAnswer(...approachCall(params.stopId));
    const toTimetable = {
        icon: 'timetable',
        label: t('timetable.byStop'),
        onPress: () => navigation.push('LinePicker', params)
    };
    return (
        <Page title={params.stopName} actions={[toTimetable]} fetchedAt={call.fetchedAt}>
            <StopApproach call={call} {...params} />
        </Page>
    );
}
