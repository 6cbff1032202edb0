import { useNavigation } from '@react-navigation/native';

import { returnSearch } from '../../includes/route/Searches.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';

export default function ReturnButton({ request, route, ...rest }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const search = () => navigation.push('RouteResults', { request: returnSearch(request, route, clock.now()) });
    return <Button label={t('route.searchReturn')} onPress={search} {...rest} />;
}
