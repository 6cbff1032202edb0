import { Share } from 'react-native';

import { useServices } from '../Services.js';
import { t } from '../text/Text.js';

/** A title bar's action that hands `writeText()` to the phone's share sheet. */
export function useShareAction(writeText) {
    const { notices } = useServices();
    const onPress = () => Share.share({ message: writeText() }).catch(() => notices.toast(t('route.shareFailed')));
    return { icon: 'share-variant-outline', label: t('route.share'), onPress };
}
