import { useNavigation } from '@react-navigation/native';

import { timetableDayAt } from '../../functions/common/Days.js';
import { dateOfDay } from '../../functions/common/Time.js';
import { lineTag, towardLabel } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useAddClip } from '../clips/useAddClip.js';
import { afterClosing, Sheet } from '../ui/Dialogs.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import { useLock } from '../ui/Lock.js';

/**
 * What a rider can do with a stop of a route. Where they board a `leg`, its timetable is that line's in that direction.
 * Where they alight, they are asked which line, since the one they want there is usually the way back. Either way it is the
 * timetable of the day of `time`.
 */
export default function StopMenu({ place, leg, line, time, onClose }) {
    const navigation = useNavigation();
    const addClip = useAddClip();
    const { isLocked, gate } = useLock();
    const stop = { stopId: place.stopId, stopName: place.label };
    const directions = place === leg?.from ? { [leg.lineId]: [leg.direction] } : undefined;
    const date = dateOfDay(timetableDayAt(Date.parse(time)));

    const item = (icon, title, action, isPremium = false) => (
        <ListRow icon={icon} title={title} isLocked={isPremium && isLocked} onPress={afterClosing(onClose, action)} />
    );
    return (
        <Sheet title={place.label} onClose={onClose}>
            <Column>
                {item('timetable', t('tabs.timetable'), () =>
                    navigation.push(directions ? 'Timetable' : 'LinePicker', { ...stop, directions, date })
                )}
                {item('bookmark-plus-outline', t('clips.add'), () =>
                    directions
                        ? addClip({
                              ...stop,
                              directions,
                              headsign: towardLabel([leg.headsign]),
                              lineNames: [lineTag(line)]
                          })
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
                            navigation.push('LineStops', {
                                lines: [line],
                                tripId: leg.tripId,
                                stopId: place.stopId,
                                directions
                            })
                        ),
                        true
                    )}
            </Column>
        </Sheet>
    );
}
