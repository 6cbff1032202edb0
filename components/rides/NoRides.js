import { useNavigation } from '@react-navigation/native';

import { placeOfStop } from '../../functions/common/Places.js';
import { t } from '../../includes/text/Text.js';
import RunOut from '../buses/RunOut.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';

const LEAVING_NOW = { mode: 'departure', time: null };

/**
 * The `reason` that a result has no ride, with a route search for the same `when`, since a change or a walk may still
 * get the rider there. It is only a banner if the screen `hasRides` of another day to show.
 */
export default function NoRides({ result, reason, hasRides, when = LEAVING_NOW }) {
    const navigation = useNavigation();
    if (reason === 'runOut') {
        return <RunOut result={result} />;
    }
    const { from, to } = result.answer;
    const title = t(`between.reasons.${reason}`);
    const action = {
        label: t('between.searchRoute'),
        onPress: () =>
            navigation.push('RouteResults', { request: { from: placeOfStop(from), to: placeOfStop(to), ...when } })
    };
    return hasRides ? (
        <Banner text={title} action={action} />
    ) : (
        <NothingHere icon="bus-clock" title={title} text={t('between.mayConnect')}>
            <Button icon="sign-direction" {...action} />
        </NothingHere>
    );
}
