import { useState } from 'react';

import { HIGHWAY_DAYS_AHEAD } from '../../functions/common/Limits.js';
import { calendarDayAt, dateOfDay } from '../../functions/common/Time.js';
import { COACH_ORDERS, sortCoaches } from '../../includes/highway/Coaches.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { useServices } from '../../includes/Services.js';
import { dayLabel } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { IconButton } from '../ui/Buttons.js';
import { Segments } from '../ui/Choices.js';
import { LongList, Fixed } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Gap, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import CoachCard from './CoachCard.js';

export default function HighwayResultsScreen({ navigation, route }) {
    const { from, to, day } = route.params;
    const { clock } = useServices();
    const today = useTicking(calendarDayAt);
    const [order, setOrder] = useState('byTime');
    const call = useAnswer('highway', { from: from.id, to: to.id, date: dateOfDay(day) });

    function coaches({ rides, lines, published }) {
        if (rides.length === 0) {
            const nothing = (
                <NothingHere
                    icon="bus-side"
                    title={t(published ? 'highway.none' : 'timetable.unpublished')}
                    text={t('highway.noneText')}
                />
            );
            return <LongList data={rides} ListEmptyComponent={nothing} />;
        }
        function card({ item: ride }) {
            const coach = { ride, line: lineWithId(lines, ride.lineId), day };
            return <CoachCard {...coach} onPress={() => navigation.push('CoachDetail', coach)} />;
        }
        return (
            <>
                <Segments
                    options={Object.keys(COACH_ORDERS).map(value => ({ value, label: t(`highway.${value}`) }))}
                    value={order}
                    onChange={setOrder}
                />
                {!published && <Banner tone="late" text={t('timetable.partlyUnpublished')} />}
                <LongList
                    key={order + day}
                    data={sortCoaches(rides, order, clock.now())}
                    renderItem={card}
                    ItemSeparatorComponent={Gap}
                />
            </>
        );
    }

    return (
        <Page title={t('route.results')} fetchedAt={call.fetchedAt}>
            <Fixed fills>
                <Row isRigid>
                    <IconButton
                        icon="chevron-left"
                        label={t('highway.dayBefore')}
                        disabled={day <= today}
                        onPress={() => navigation.setParams({ day: day - 1 })}
                    />
                    <Column fills>
                        <Label size="title" bold centred>{`${from.name} → ${to.name}`}</Label>
                        <Label size="small" tone="muted" centred>
                            {dayLabel(day)}
                        </Label>
                    </Column>
                    <IconButton
                        icon="chevron-right"
                        label={t('highway.dayAfter')}
                        disabled={day >= today + HIGHWAY_DAYS_AHEAD}
                        onPress={() => navigation.setParams({ day: day + 1 })}
                    />
                </Row>
                <Loaded call={call}>{coaches}</Loaded>
            </Fixed>
        </Page>
    );
}
