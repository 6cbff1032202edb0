import { StyleSheet, View } from 'react-native';

import { arrivesLabel, timetabledLabel } from '../../includes/buses/BusWords.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import {
    busStatuses,
    departsLabel,
    isFarOff,
    signOf,
    spokenCountdown,
    spokenStatuses
} from '../../includes/live/BusStatus.js';
import { expectedArrival } from '../../includes/rides/ComingRides.js';
import { fareLabel, spoken } from '../../includes/text/Format.js';
import { aboutLine, poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, useColors } from '../../includes/Theme.js';
import BusCard from '../buses/BusCard.js';
import RideButton from '../journey/RideButton.js';
import Countdown from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import BusTrack, { spokenTrack } from './BusTrack.js';

/** A value longer than this, such as a pole named by where its buses go, takes smaller type and more room. */
const SHORT_VALUE_LENGTH = 6;

const rideFacts = ride => [
    { caption: departsLabel(ride), value: arrivesLabel(ride, expectedArrival(ride)) },
    { caption: t('bus.stopCount', { stops: ride.stopCount }), value: fareLabel(ride.fareYen, ride.lowestFareYen) }
];

/** The card's columns, each `{caption, value}`: the pole, the time and, for a ride, its arrival and fare. */
function factsOf(bus, isTimeShown) {
    const pole = poleName(bus);
    const departure = { caption: timetabledLabel(bus) || t('approach.departure'), value: departsLabel(bus) };
    return [
        pole && { caption: t('approach.pole'), value: pole.replace(/のりば(?=（|$)/, '') },
        ...(bus.arriveAt ? rideFacts(bus) : [!isTimeShown && departure])
    ].filter(Boolean);
}

function Facts({ facts }) {
    const colors = useColors();
    return (
        <Row gap="none" wraps style={styles.facts}>
            {facts.map(({ caption, value }, at) => {
                const isLong = value.length > SHORT_VALUE_LENGTH;
                return (
                    <View
                        key={at}
                        style={[
                            styles.fact,
                            isLong && styles.long,
                            at > 0 && styles.divided,
                            { borderColor: colors.variant }
                        ]}
                    >
                        <Label size="small" tone="muted" centred>
                            {caption}
                        </Label>
                        <Label size={isLong ? 'small' : 'title'} bold centred>
                            {value}
                        </Label>
                    </View>
                );
            })}
        </Row>
    );
}

/** The next bus to leave the Stop `from`, or the next ride if the rider has chosen a Stop to go `to`. */
export default function FirstBusCard({ bus, line, warnings, isFeedSilent, from, to, onPress }) {
    const about = aboutLine(line);
    const statuses = [...busStatuses(bus), ...warnings];
    const isTimeShown = useTicking(nowMs => isFarOff(bus, nowMs));
    const facts = factsOf(bus, isTimeShown);
    const hasTrack = bus.status === 'running' && !to;
    const notes = [
        bus.note,
        !line.hasRealtime && t('approach.noLive'),
        isFeedSilent && t('approach.feedSilent')
    ].filter(Boolean);

    const above = spoken(signOf(bus, line), spokenStatuses(statuses), about);
    const below = spoken(
        ...facts.flatMap(({ caption, value }) => [caption, value]),
        ...notes,
        hasTrack && spokenTrack(bus.approach, from.name)
    );
    return (
        <BusCard
            labelAt={nowMs => spoken(above, spokenCountdown(bus, nowMs), below)}
            onPress={onPress}
            below={
                <View style={styles.action}>
                    <RideButton bus={bus} line={line} from={from} to={to} />
                </View>
            }
        >
            <Column gap="xs">
                <Row apart wraps>
                    <BusTitle line={line} headsign={bus.headsign} via={bus.via} />
                    <Pills statuses={statuses} />
                </Row>
                <Label size="small" tone="muted" numberOfLines={2}>
                    {about}
                </Label>
            </Column>
            <Countdown bus={bus} size="hero" />
            {facts.length > 0 && <Facts facts={facts} />}
            {notes.map(note => (
                <Label key={note} size="small" tone="muted" centred>
                    {note}
                </Label>
            ))}
            {hasTrack && <BusTrack approach={bus.approach} stopName={from.name} />}
        </BusCard>
    );
}

const styles = StyleSheet.create({
    facts: { alignItems: 'stretch' },
    fact: { flexGrow: 1, minWidth: 72, paddingHorizontal: SPACE.xs },
    long: { flexGrow: 3, flexShrink: 1, flexBasis: 84 },
    divided: { borderLeftWidth: 1 },
    action: { padding: SPACE.s, paddingTop: SPACE.xs }
});
