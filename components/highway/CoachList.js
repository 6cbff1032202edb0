import { useNavigation } from '@react-navigation/native';

import { COACH_ORDERS, coachFor, sortCoaches, stopsAmong } from '../../includes/highway/Coaches.js';
import { useCoachRides } from '../../includes/highway/useCoachRides.js';
import { useServices } from '../../includes/Services.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Alerts from '../live/Alerts.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import Banner from '../ui/Banner.js';
import { Segments } from '../ui/Choices.js';
import { LongList } from '../ui/Content.js';
import { Column, Gap, Row } from '../ui/Layout.js';
import CoachCard from './CoachCard.js';
import NoCoaches from './NoCoaches.js';
import StopChooser from './StopChooser.js';

const SIDES = { from: 'boardings', to: 'alightings' };

/** The coaches that answer a `search` of `{from, to, day}`. */
export default function CoachList({ result: { answer, fetchedAt }, search, order, onOrder }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const { lines, alerts, published } = answer;
    const rides = useCoachRides(answer.rides);
    const coaches = rides.map(ride => coachFor(ride, search));

    function card({ item: coach }) {
        const props = { coach, line: lineWithId(lines, coach.ride.lineId), day: search.day };
        return <CoachCard {...props} onPress={() => navigation.push('CoachDetail', { ...props, alerts, fetchedAt })} />;
    }

    const controls = (
        <>
            <Column gap="s">
                <Row>
                    {Object.entries(SIDES).map(([end, side]) => (
                        <StopChooser
                            key={end}
                            name={t(`highway.${side}`)}
                            area={search[end]}
                            stops={stopsAmong(rides, side)}
                            onChange={area => navigation.setParams({ [end]: area })}
                        />
                    ))}
                </Row>
                <Segments
                    options={Object.keys(COACH_ORDERS).map(value => ({ value, label: t(`highway.${value}`) }))}
                    value={order}
                    onChange={onOrder}
                />
                <Alerts alerts={alerts} lines={lines} fetchedAt={fetchedAt} />
                {!published && <Banner tone="late" text={t('timetable.partlyUnpublished')} />}
                <HolidayNotice of={rides} />
            </Column>
            <Gap />
        </>
    );
    return (
        <LongList
            key={search.day}
            data={sortCoaches(coaches, order, clock.now())}
            renderItem={card}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={rides.length > 0 ? controls : null}
            ListEmptyComponent={<NoCoaches {...answer} />}
        />
    );
}
