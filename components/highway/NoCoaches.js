import { useNavigation } from '@react-navigation/native';

import { dayOfDate } from '../../functions/common/Time.js';
import { dayLabel } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';

/** Why an answer has no coach, and where to go from here. */
export default function NoCoaches({ connected, published, nextDate }) {
    const navigation = useNavigation();
    const nextDay = nextDate && dayOfDate(nextDate);
    const words = connected
        ? { title: t(published ? 'highway.none' : 'highway.unpublished') }
        : { title: t('highway.unconnected'), text: t('highway.unconnectedText') };
    return (
        <NothingHere icon="bus-side" {...words}>
            {nextDay ? (
                <Button
                    label={t('highway.nextDay', { date: dayLabel(nextDay) })}
                    onPress={() => navigation.setParams({ day: nextDay })}
                />
            ) : (
                <Button label={t('route.changeSearch')} onPress={navigation.goBack} />
            )}
        </NothingHere>
    );
}
