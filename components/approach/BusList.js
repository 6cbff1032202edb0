import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { isCalledOff } from '../../functions/common/Buses.js';
import { busFilters } from '../../includes/approach/BusFilters.js';
import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { isFeedUnread } from '../../includes/live/BusStatus.js';
import { overtakenWarnings } from '../../includes/rides/RideWords.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useBusSheet } from '../buses/useBusSheet.js';
import JustLeftButton from '../journey/JustLeftButton.js';
import Alerts from '../live/Alerts.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { Chips } from '../ui/Choices.js';
import { HeadedList } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import { Column, Row } from '../ui/Layout.js';
import { ResultError } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import BusRow from './BusRow.js';
import FirstBusCard from './FirstBusCard.js';

/**
 * The `coming` buses of a result, at the Stop `from`: the next one as a card and the rest as rows, with a filter by
 * pole. `notice` says why there are none, or none today, and `actions` stand under the card.
 */
export default function BusList({ result, coming, from, to, notice, actions, heading, footer }) {
    const { lines, alerts = [], directions = [] } = result.answer ?? {};
    const [filterValue, setFilterValue] = useState(null);
    const isRecent = useIsRecent(result);
    const { open, sheet } = useBusSheet(coming, result, { from, to });
    // A list that starts with its card in place draws only the rows that fit under it.
    if (!result.answer && !result.error) {
        return notice;
    }

    const filters = busFilters(coming, directions, filterValue);
    const filter = filters.find(each => each.value === filterValue) ?? filters[0];
    const buses = coming.filter(filter.accepts);
    const first = buses.find(bus => !isCalledOff(bus));
    const others = buses.filter(bus => bus !== first);
    const warningsOf = overtakenWarnings(to ? coming : []);
    const isAmongLive = lines?.some(line => line.hasRealtime);
    const propsOf = bus => ({ bus, line: lineWithId(lines, bus.lineId), warnings: warningsOf(bus) });

    const head = (
        <Column gap="m">
            {(filters.length > 2 || filter !== filters[0]) && (
                <Chips options={filters} value={filter.value} onChange={setFilterValue} />
            )}
            <ResultError {...result} />
            <Alerts alerts={alerts} lines={lines} fetchedAt={result.fetchedAt} />
            {coming.length > 0 && <HolidayNotice of={[result.answer, first]} />}
            {notice}
            {coming.length > 0 && buses.length === 0 && (
                <NothingHere icon="bus-clock" title={t('approach.noneInFilter')} />
            )}
            {first && (
                <FirstBusCard
                    {...propsOf(first)}
                    isFeedSilent={isRecent && isFeedUnread(first, lineWithId(lines, first.lineId), result.fetchedAt)}
                    from={from}
                    to={to}
                    onPress={() => open(propsOf(first))}
                />
            )}
            <Column>
                {actions}
                <Row wraps centred>
                    {others.length > 0 && (
                        <Column style={styles.heading}>
                            <Heading size="body" title={heading} />
                        </Column>
                    )}
                    {isRecent && lines?.length > 0 && <JustLeftButton stopId={from.id} toStopId={to?.id} />}
                </Row>
            </Column>
        </Column>
    );
    return (
        <>
            <HeadedList
                head={head}
                rows={others}
                renderRow={bus => <BusRow {...propsOf(bus)} isAmongLive={isAmongLive} onOpen={open} />}
                ListFooterComponent={footer}
                onRefresh={result.retry}
            />
            {sheet}
        </>
    );
}

const styles = StyleSheet.create({
    heading: { flexGrow: 1, flexBasis: '40%' }
});
