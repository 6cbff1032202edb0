import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App.js';
import { createPhoneParts } from './components/phone/PhoneParts.js';
import { openAuth, startSession } from './includes/SignIn.js';

const { apiUrl, firebase } = Constants.expoConfig.extra;
const { persistence, ...phoneParts } = createPhoneParts();

const parts = {
    ...phoneParts,
    clock: Date,
    apiUrl,
    session: startSession(openAuth({ options: firebase, persistence })),
    billing: null
};

registerRootComponent(() => <App parts={parts} />);
