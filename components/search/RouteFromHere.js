import { useNavigation } from '@react-navigation/native';

import { placeOfStop } from '../../functions/common/Places.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Row } from '../ui/Layout.js';

/** ここから and ここへ, which open the route form with a Stop at one end. `kind` is that of the buttons. */
export default function RouteFromHere({ stop, kind }) {
    const navigation = useNavigation();
    const fill = field =>
        navigation.navigate('route', {
            screen: 'Top',
            pop: true,
            params: { picked: { field, value: placeOfStop(stop) } }
        });
    const button = (words, icon, field) => (
        <Button
            fills
            kind={kind}
            icon={icon}
            label={t(words)}
            spokenLabel={spoken(t(words), t('tabs.route'))}
            onPress={() => fill(field)}
        />
    );
    return (
        <Row isRigid>
            {button('search.fromHere', 'circle-outline', 'from')}
            {button('search.toHere', 'map-marker', 'to')}
        </Row>
    );
}
