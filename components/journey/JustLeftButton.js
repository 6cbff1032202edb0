import { useNavigation } from '@react-navigation/native';

import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';

export default function JustLeftButton({ stopId, toStopId }) {
    const navigation = useNavigation();
    const open = () => navigation.push('JustLeft', { stopId, toStopId });
    return <Button kind="plain" icon="seat-passenger" label={t('journey.aboard')} onPress={open} />;
}
