import { isSameStop } from '../../functions/common/StopIds.js';
import { useRecents } from '../../includes/search/useRecents.js';
import { useStopsOnPhone } from '../../includes/search/useStopsOnPhone.js';
import { useIsOffline, useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import NothingHere from '../ui/NothingHere.js';
import PlaceRow from './PlaceRow.js';
import StopRow from './StopRow.js';

// What a picker offers before anything is typed.

/** Of each kind, so that the nearby stops below them are not pushed far down. */
const RECENTS_IN_A_PICKER = 4;

function Group({ title, action, rows }) {
    return (
        rows.length > 0 && (
            <>
                <Heading size="body" title={title}>
                    {action}
                </Heading>
                <RowsCard>{rows}</RowsCard>
            </>
        )
    );
}

const without = (stops, others) => stops.filter(stop => !others.some(other => isSameStop(stop.id, other.id)));

const stopRows = (stops, props) => stops.map(stop => <StopRow key={stop.id} stop={stop} {...props} />);

/** Recent Stops, and recent Places too if there is an `onPickPlace`. */
function Recents({ most, position, onPickStop, onPickPlace }) {
    const { recentStops, recentPlaces, notices } = useServices();
    const stops = useRecents('recentStops').slice(0, most);
    const places = useRecents('recentPlaces').slice(0, onPickPlace ? most : 0);
    const forget = () => notices.saving(Promise.all([recentStops.forget(), recentPlaces.forget()]));
    return (
        <Group
            title={t(places.length > 0 ? 'place.recent' : 'search.recentStops')}
            action={<Button kind="plain" label={t('common.clearHistory')} onPress={forget} />}
            rows={[
                ...places.map((place, at) => (
                    <PlaceRow key={at} place={place} position={position} onPick={onPickPlace} />
                )),
                ...stopRows(stops, { position, onPick: onPickStop })
            ]}
        />
    );
}

const HowToSearch = () => <NothingHere icon="bus-stop" title={t('search.startTitle')} text={t('search.startText')} />;

/** Every recent Stop, or a word on searching while there is none. */
export function RecentStops({ onPick }) {
    return useRecents('recentStops').length > 0 ? <Recents onPickStop={onPick} /> : <HowToSearch />;
}

/** Recents and the Stops `around` the rider. Offline, the other Stops that are saved on the phone follow. */
export default function Suggestions({ position, around, onPickStop, onPickPlace }) {
    const recent = useRecents('recentStops').slice(0, RECENTS_IN_A_PICKER);
    const nearby = without(around, recent);
    const saved = without(useStopsOnPhone(useIsOffline()), [...recent, ...nearby]);
    const rowProps = { position, onPick: onPickStop };
    return (
        <>
            <Recents most={RECENTS_IN_A_PICKER} position={position} onPickStop={onPickStop} onPickPlace={onPickPlace} />
            <Group title={t('search.nearbyStops')} rows={stopRows(nearby, rowProps)} />
            <Group title={t('search.savedStops')} rows={stopRows(saved, rowProps)} />
            {!position && recent.length === 0 && <HowToSearch />}
        </>
    );
}
