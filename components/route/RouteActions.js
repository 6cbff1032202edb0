import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isStillToCome } from '../../functions/common/Buses.js';
import { itineraryOfRoute } from '../../includes/journey/Itinerary.js';
import { useServices } from '../../includes/Services.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import SaveRouteButton from '../journey/SaveRouteButton.js';
import { Button } from '../ui/Buttons.js';
import { Column, Row } from '../ui/Layout.js';
import DepartureReminder from './DepartureReminder.js';
import ReturnButton from './ReturnButton.js';

/** What else a rider can do with a route. The reminder is for the next of its `buses` to board. */
export default function RouteActions({ route, buses, lines, request }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const itinerary = useMemo(() => itineraryOfRoute(route, lines), [route, lines]);
    const nextBus = buses.find(bus => !bus.stayAboard && isStillToCome(bus, clock.now()));
    return (
        <Column gap="s">
            <Row>
                <Button
                    fills
                    icon="map-outline"
                    label={t('map.title')}
                    onPress={() => navigation.push('RouteMap', { route, lines })}
                />
                <ReturnButton fills request={request} route={route} />
            </Row>
            <SaveRouteButton itinerary={itinerary} />
            {nextBus && (
                <DepartureReminder
                    stopId={nextBus.from.stopId}
                    stopName={nextBus.from.label}
                    bus={nextBus}
                    line={lineWithId(lines, nextBus.lineId)}
                />
            )}
        </Column>
    );
}
