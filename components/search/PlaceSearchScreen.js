import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { placeOfStop } from '../../functions/common/Places.js';
import { useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { RowsCard } from '../ui/Card.js';
import { Segments } from '../ui/Choices.js';
import { Scroller, Fixed } from '../ui/Content.js';
import ListRow from '../ui/ListRow.js';
import { useLock } from '../ui/Lock.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import PlaceResults, { PLACE_ICONS } from './PlaceResults.js';
import SearchField from './SearchField.js';
import StopResults, { RecentStops } from './StopResults.js';
import { usePickerAnswer } from './usePicker.js';

const KINDS = ['stop', 'station', 'facility', 'address'];

/** Its position is filled in at each search, so that a saved search never holds an old one. */
const CURRENT_LOCATION = { kind: 'currentLocation', label: '', lat: 0, lon: 0, stopId: null };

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
        </RowsCard>
    );
}

export default function PlaceSearchScreen({ route }) {
    const { title, hasShortcuts = true, firstKind = 'stop' } = route.params;
    const [text, setText] = useState('');
    const [kind, setKind] = useState(firstKind);
    const { isLocked, gate } = useLock();
    const answer = usePickerAnswer();
    const pickStop = stop => answer(placeOfStop(stop));
    const isStop = kind === 'stop';
    return (
        <Page title={title}>
            <Fixed>
                <SearchField
                    autoFocus
                    hint={t(isStop ? 'search.stopHint' : `place.hints.${kind}`)}
                    onSearch={setText}
                />
                <Segments
                    options={KINDS.map(value => ({
                        value,
                        label: t(`place.kinds.${value}`),
                        isLocked: isLocked && value !== 'stop'
                    }))}
                    value={kind}
                    onChange={value => (value === 'stop' ? setKind(value) : gate('places', setKind)(value))}
                />
            </Fixed>
            {text === '' ? (
                <Scroller>
                    {hasShortcuts && <Shortcuts onPick={answer} />}
                    {isStop ? (
                        <RecentStops onPick={pickStop} />
                    ) : (
                        <NothingHere
                            icon={PLACE_ICONS[kind]}
                            title={t('place.startTitle', { kind: t(`place.kinds.${kind}`) })}
                            text={t('place.startText')}
                        />
                    )}
                </Scroller>
            ) : isStop ? (
                <StopResults text={text} onPick={pickStop} />
            ) : (
                <PlaceResults key={kind} text={text} kind={kind} onPick={answer} />
            )}
        </Page>
    );
}
