import { useNavigation } from '@react-navigation/native';

import { DAY_MS, isoAt } from '../../functions/common/Time.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';

export default function NoRoutes({ request, reason, onSearch }) {
    const navigation = useNavigation();
    const wayOn =
        reason === 'no_service'
            ? { label: t('route.nextDay'), onPress: () => onSearch({ time: isoAt(Date.parse(request.time) + DAY_MS) }) }
            : { label: t('search.seeOperators'), onPress: () => navigation.push('Operators') };
    return (
        <NothingHere icon="sign-direction-remove" title={t('route.none')} text={t(`route.reasons.${reason}`)}>
            <Button label={t('route.changeSearch')} onPress={navigation.goBack} />
            <Button kind="plain" {...wayOn} />
        </NothingHere>
    );
}
