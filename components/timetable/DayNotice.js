import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { noBusTitle } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { emptyReason, nextBusText } from '../../includes/timetable/EmptyDay.js';
import { useOtherBusesNotice } from '../../includes/timetable/useOtherBuses.js';
import Banner from '../ui/Banner.js';
import { Column } from '../ui/Layout.js';
import NothingHere from '../ui/NothingHere.js';

function OtherBuses({ timetable: { stopId, stopName }, text, to, isToday }) {
    const navigation = useNavigation();
    const showRides = () => navigation.push('StopToStop', { from: { id: stopId, name: stopName }, to });
    const action = to && isToday && { label: t('timetable.others.show'), onPress: showRides };
    return <Banner tone={to ? 'late' : 'plain'} icon={to ? 'bus-multiple' : undefined} text={text} action={action} />;
}

/** Why a grid is empty, when its next bus is all the same, and which other line goes there meanwhile. */
export function EmptyDayNotice({ timetable, table }) {
    const others = useOtherBusesNotice(timetable, table.weeks, {
        enabled: table.isToday || table.departures.length === 0,
        day: table.day
    });
    return (
        <NothingHere
            icon="bus-clock"
            title={noBusTitle(emptyReason(table), others.text)}
            text={nextBusText(table, timetable.directions)}
        >
            {others.text && (
                <Column style={styles.wide}>
                    <OtherBuses timetable={timetable} isToday={table.isToday} {...others} />
                </Column>
            )}
        </NothingHere>
    );
}

/** Over a grid whose buses have all gone: which other line still goes there. */
export function AllGoneNotice({ timetable, table }) {
    const others = useOtherBusesNotice(timetable, table.weeks, { enabled: true });
    const title = noBusTitle(emptyReason(table), others.text);
    const text = [title, others.text ?? nextBusText(table, timetable.directions)].filter(Boolean).join('\n');
    return <OtherBuses timetable={timetable} isToday text={text} to={others.to} />;
}

const styles = StyleSheet.create({
    wide: { alignSelf: 'stretch' }
});
