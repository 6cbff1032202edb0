import { Linking } from 'react-native';

import { useServices } from '../Services.js';
import { t } from '../text/Text.js';

/** Ways out of the app, which say so when the device cannot follow them. */
export function useOpeners() {
    const { notices } = useServices();
    const attempt = open =>
        Promise.resolve()
            .then(open)
            .catch(() => notices.toast(t('common.cannotOpen')));
    return {
        openLink: url => attempt(() => Linking.openURL(url)),
        openSettings: () => attempt(() => Linking.openSettings())
    };
}
