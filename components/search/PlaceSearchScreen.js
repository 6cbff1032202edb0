import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { placeOfStop } from '../../functions/common/Places.js';
import { useKnownPosition } from '../../includes/search/useKnownPosition.js';
import { useStopsAround } from '../../includes/search/useStopsAround.js';
import { useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Chips } from '../ui/Choices.js';
import { Scroller, Fixed } from '../ui/Content.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import LockRow, { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';
import MapRow from './MapRow.js';
import { MixedResults, PlaceResults } from './PlaceResults.js';
import { PLACE_ICONS } from './PlaceRow.js';
import SearchField from './SearchField.js';
import StopResults from './StopResults.js';
import Suggestions from './Suggestions.js';
import { usePickerAnswer } from './usePicker.js';

const FREE_KINDS = ['all', 'stop'];
const PREMIUM_KINDS = ['station', 'facility', 'address'];

/** Its position is filled in at each search, so that a saved search never holds an old one. */
const CURRENT_LOCATION = { kind: 'currentLocation', label: '', lat: 0, lon: 0, stopId: null };

/** The ends of a route that need no typing. On the map, ここから and ここへ fill in the route form. */
function Shortcuts({ onPick }) {
    const navigation = useNavigation();
    const { isLocked, gate } = useLock();
    const places = useStored('userPlaces');

    function savedRow(kind, setLabel) {
        const place = places.find(each => each.kind === kind);
        const needsSetting = !isLocked && !place;
        return (
            <ListRow
                icon={PLACE_ICONS[kind]}
                title={t(`place.${kind}`)}
                detail={place?.label}
                isLocked={isLocked}
                disabled={needsSetting}
                action={
                    needsSetting && <Button kind="plain" label={setLabel} onPress={() => navigation.push('HomeWork')} />
                }
                onPress={gate('places', () => onPick(place))}
            />
        );
    }

    return (
        <RowsCard>
            <ListRow
                icon={PLACE_ICONS.currentLocation}
                title={t('place.currentLocation')}
                isLocked={isLocked}
                onPress={gate('places', () => onPick(CURRENT_LOCATION))}
            />
            {savedRow('home', t('place.setHome'))}
            {savedRow('work', t('place.setWork'))}
            <MapRow />
        </RowsCard>
    );
}

/** One box for Stops and Places. A free rider's search of all kinds finds Stops, and those around a landmark. */
export default function PlaceSearchScreen({ route }) {
    const { title, hasShortcuts = true, firstKind = 'all' } = route.params;
    const [text, setText] = useState('');
    const [kind, setKind] = useState(firstKind);
    const { isLocked, gate } = useLock();
    const located = useKnownPosition();
    const around = useStopsAround(located.position);
    const onPickPlace = usePickerAnswer();
    const onPickStop = stop => onPickPlace(placeOfStop(stop));

    function results() {
        const shared = { text, located, onPickPlace, onFilter: setKind };
        if (PREMIUM_KINDS.includes(kind)) {
            return <PlaceResults key={kind} kind={kind} {...shared} />;
        }
        return isLocked || kind === 'stop' ? (
            <StopResults
                text={text}
                located={located}
                footer={kind === 'all' ? <LockRow feature="places" /> : null}
                onPick={onPickStop}
            />
        ) : (
            <MixedResults onPickStop={onPickStop} {...shared} />
        );
    }

    return (
        <Page title={title}>
            <Fixed isPadded={false}>
                <Column>
                    <SearchField
                        autoFocus
                        hint={t(isLocked ? 'search.stopHint' : `place.hints.${kind}`)}
                        onSearch={setText}
                    />
                    <Chips
                        options={[...FREE_KINDS, ...PREMIUM_KINDS].map(value => ({
                            value,
                            label: t(`place.kinds.${value}`),
                            isLocked: isLocked && PREMIUM_KINDS.includes(value)
                        }))}
                        value={kind}
                        onChange={value => (PREMIUM_KINDS.includes(value) ? gate('places', setKind) : setKind)(value)}
                    />
                </Column>
            </Fixed>
            {text ? (
                results()
            ) : (
                <Scroller>
                    {hasShortcuts ? (
                        <Shortcuts onPick={onPickPlace} />
                    ) : (
                        <RowsCard>
                            <MapRow params={{ ...route.params, wantsPlace: true }} />
                        </RowsCard>
                    )}
                    <Suggestions
                        around={around}
                        position={located.position}
                        onPickStop={onPickStop}
                        onPickPlace={isLocked ? null : onPickPlace}
                    />
                </Scroller>
            )}
        </Page>
    );
}
