import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import App from '../../App.js';
import { createDevParts } from './DevParts.js';

const parts = createDevParts();

function DevApp() {
    return <App parts={use(parts)} />;
}

registerRootComponent(() => (
    <Suspense>
        <DevApp />
    </Suspense>
));
