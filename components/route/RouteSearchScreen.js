import { timetableDayAt } from '../../functions/common/Days.js';
import { isSamePlace } from '../../functions/common/Places.js';
import { calendarDayAt, isoAt, noonOf } from '../../functions/common/Time.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { useEndsForm } from '../../includes/hooks/useEndsForm.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { tripTitle } from '../../includes/route/RouteWords.js';
import { useServices, useStored } from '../../includes/Services.js';
import { dayAndTime, dayLabel } from '../../includes/text/Format.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import EndsCard from '../search/EndsCard.js';
import { usePicker } from '../search/usePicker.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Segments } from '../ui/Choices.js';
import { Scroller } from '../ui/Content.js';
import DateField from '../ui/DateField.js';
import Heading from '../ui/Heading.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';
import { useRouteRequest } from './useRouteRequest.js';

const MODES = ['departure', 'arrival', 'first', 'last'];

function RouteForm({ onSearch }) {
    const { recentTrips, notices } = useServices();
    const recents = useStored('recentTrips');
    const today = useToday();
    const form = useEndsForm({ isSame: isSamePlace, defaults: { mode: 'departure', timeMs: null } });
    const openPicker = usePicker(form.set);
    const toRequest = useRouteRequest();
    const { mode, timeMs } = form.values;
    const day = timeMs ? timetableDayAt(timeMs) : today;

    const [isBusy, search] = useBusy(
        form.submit(async values => {
            const request = await toRequest(values);
            if (request) {
                onSearch(request);
                recentTrips.remember({ from: values.from, to: values.to });
            }
        })
    );

    function searchAgain({ from, to }) {
        form.set('from', from);
        form.set('to', to);
        search();
    }

    return (
        <Scroller>
            <EndsCard
                form={form}
                nameOf={placeName}
                onPick={(field, title) => openPicker('PlaceSearch', field, { title })}
            />
            <Segments
                options={MODES.map(value => ({ value, label: t(`route.modes.${value}`) }))}
                value={mode}
                onChange={value => form.set('mode', value)}
            />
            {mode === 'first' || mode === 'last' ? (
                <DateField
                    mode="date"
                    canReset={false}
                    valueMs={noonOf(day)}
                    firstDay={today}
                    title={dayLabel(day)}
                    onChange={ms => form.set('timeMs', noonOf(calendarDayAt(ms)))}
                />
            ) : (
                <DateField
                    mode="datetime"
                    valueMs={timeMs}
                    firstDay={today}
                    title={timeMs ? dayAndTime(isoAt(timeMs)) : t('time.now')}
                    onChange={ms => form.set('timeMs', ms)}
                />
            )}
            <Button kind="main" icon="magnify" label={t('route.search')} isBusy={isBusy} onPress={search} />
            {recents.length > 0 && (
                <>
                    <Heading size="body" title={t('route.recent')}>
                        <Button
                            kind="plain"
                            label={t('common.clearHistory')}
                            onPress={() => notices.saving(recentTrips.forget())}
                        />
                    </Heading>
                    <RowsCard>
                        {recents.map((trip, at) => (
                            <ListRow
                                key={at}
                                icon="history"
                                title={tripTitle(trip.from, trip.to)}
                                onPress={() => searchAgain(trip)}
                            />
                        ))}
                    </RowsCard>
                </>
            )}
        </Scroller>
    );
}

export default function RouteSearchScreen({ navigation }) {
    return (
        <Page title={t('tabs.route')}>
            <RouteForm onSearch={request => navigation.push('RouteResults', { request })} />
        </Page>
    );
}
