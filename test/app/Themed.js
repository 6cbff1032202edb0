import { PaperProvider } from 'react-native-paper';

import { THEMES } from '../../includes/Theme.js';

/** `render`'s option for a part of the app on its own. */
export const THEMED = { wrapper: props => <PaperProvider theme={THEMES.light.paper} {...props} /> };
