import { useNavigation } from '@react-navigation/native';

import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import NothingHere from '../ui/NothingHere.js';

/** An empty search, which leads on to the list of supported operators. */
export default function Unsupported({ title, text = t('search.unsupportedText') }) {
    const navigation = useNavigation();
    return (
        <NothingHere icon="bus-alert" title={title} text={text}>
            <Button label={t('search.seeOperators')} onPress={() => navigation.push('Operators')} />
        </NothingHere>
    );
}
