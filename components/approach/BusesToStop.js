import { useNavigation } from '@react-navigation/native';

import { useComingRides } from '../../includes/rides/useComingRides.js';
import { t } from '../../includes/text/Text.js';
import NoRides from '../rides/NoRides.js';
import { Button } from '../ui/Buttons.js';
import BoardFooter from './BoardFooter.js';
import BusList from './BusList.js';

/** A stop's board narrowed to the buses that call at another Stop later, from a result of /stoptostop. */
export default function BusesToStop({ result, from, to }) {
    const navigation = useNavigation();
    const { state, rides } = useComingRides(result);
    const extent =
        state === 'running' &&
        t(result.answer.hasMore ? 'approach.listsNext' : 'approach.listsDay', { rides: rides.length });
    return (
        <BusList
            result={result}
            coming={rides}
            from={from}
            to={to}
            notice={state !== 'running' && <NoRides result={result} reason={state} hasRides={rides.length > 0} />}
            heading={t('approach.followingTo', to)}
            footer={
                <BoardFooter result={result} extent={extent}>
                    <Button
                        kind="plain"
                        icon="timetable"
                        label={t('approach.seeRides')}
                        onPress={() => navigation.push('StopToStop', { from, to })}
                    />
                </BoardFooter>
            }
        />
    );
}
