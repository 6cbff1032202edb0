import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { clockTimeFrom, dayLabel, dotted, fareLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';
import CoachCard from './CoachCard.js';

export default function CoachDetailScreen({ navigation, route }) {
    const { ride, day } = route.params;
    const { openLink } = useOpeners();
    const isOneFare = ride.fareYen !== null && ride.fareYen === ride.lowestFareYen;

    const rowsOf = (calls, timeKey) =>
        calls.map((call, at) => (
            <ListRow
                key={at}
                title={`${t(timeKey, { time: clockTimeFrom(day, call.time) })}  ${call.name}`}
                detail={dotted(call.pole, !isOneFare && fareLabel(call.fareYen, call.lowestFareYen))}
                mark={<Icon name="map-outline" size={20} tone="muted" />}
                onPress={() => navigation.push('StopMap', { stopId: call.stopId, stopName: call.name, pole: call })}
            />
        ));
    return (
        <Page title={t('highway.detail')}>
            <Scroller>
                <Label tone="muted">{`${t('highway.date')} ${dayLabel(day)}`}</Label>
                <CoachCard {...route.params} />
                <Heading size="body" title={t('highway.boardings')} />
                <RowsCard>{rowsOf(ride.boardings, 'bus.departs')}</RowsCard>
                <Heading size="body" title={t('highway.alightings')} />
                <RowsCard>{rowsOf(ride.alightings, 'bus.arrives')}</RowsCard>
                {ride.notes.length > 0 && <Heading size="body" title={t('highway.notes')} />}
                {ride.notes.map(note => (
                    <Label key={note}>{note}</Label>
                ))}
                {ride.bookingUrl && (
                    <Button
                        kind="main"
                        icon="open-in-new"
                        label={t('highway.book')}
                        onPress={() => openLink(ride.bookingUrl)}
                    />
                )}
                <Label size="small" tone="muted">
                    {t('highway.bookNote')}
                </Label>
            </Scroller>
        </Page>
    );
}
