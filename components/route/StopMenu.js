import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { towardLabel } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useAddClip } from '../clips/useAddClip.js';
import { Sheet } from '../ui/Dialogs.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import { useLock } from '../ui/Lock.js';

/** iOS will not present the upgrade prompt while this sheet is still closing. */
const SHEET_CLOSING_MS = Platform.OS === 'ios' ? 400 : 0;

/**
 * What a rider can do with a stop of a route. Where they board a `leg`, its timetable is that line's in that direction.
 * Where they alight, they are asked which line, since the one they want there is usually the way back.
 */
export default function StopMenu({ place, leg, line, onClose }) {
    const navigation = useNavigation();
    const addClip = useAddClip();
    const { isLocked, gate } = useLock();
    const stop = { stopId: place.stopId, stopName: place.label };
    const timetable = place === leg?.from && { ...stop, directions: { [leg.lineId]: [leg.direction] } };

    const item = (icon, title, action, isPremium = false) => (
        <ListRow
            icon={icon}
            title={title}
            isLocked={isPremium && isLocked}
            onPress={() => {
                onClose();
                setTimeout(action, SHEET_CLOSING_MS);
            }}
        />
    );
    return (
        <Sheet title={place.label} onClose={onClose}>
            <Column>
                {item('timetable', t('tabs.timetable'), () =>
                    navigation.push(timetable ? 'Timetable' : 'LinePicker', timetable || stop)
                )}
                {item('bookmark-plus-outline', t('clips.add'), () =>
                    timetable
                        ? addClip({ ...timetable, headsign: towardLabel([leg.headsign]) })
                        : navigation.push('LinePicker', { ...stop, isClipping: true })
                )}
                {item('map-outline', t('map.title'), () =>
                    navigation.push('StopMap', { ...stop, pole: [leg?.from, leg?.to].find(end => end === place) })
                )}
                {item('bus-clock', t('tabs.approach'), () => navigation.push('StopApproach', stop))}
                {leg &&
                    item(
                        'format-list-bulleted',
                        t('route.lineStops'),
                        gate('lineStops', () =>
                            navigation.push('LineStops', { lines: [line], tripId: leg.tripId, stopId: place.stopId })
                        ),
                        true
                    )}
            </Column>
        </Sheet>
    );
}
