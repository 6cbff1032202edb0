import { once } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import express from 'express';

import { LocalBilling } from '../../dev/app/LocalBilling.js';
import { createStoreServer } from '../../dev/functions/StoreServer.js';
import { createEntitlements } from '../../functions/serving/entitlement/Entitlements.js';
import { createMemoryDocuments } from '../support/MemoryDocuments.js';
import { testBillingContract } from './BillingContract.js';

let server;
afterEach(() => server.close().closeAllConnections());

testBillingContract(async () => {
    const documents = createMemoryDocuments();
    const entitlements = createEntitlements({ documents, promptReads: documents, clock: Date });
    const store = createStoreServer({ clock: Date, verifyToken: async uid => ({ uid }), documents, entitlements });
    server = express().use(express.json(), store).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const storeUrl = `http://127.0.0.1:${server.address().port}`;
    return {
        isPremiumOnServer: uid => entitlements.isPremium(uid),
        async install(uid, purchase) {
            await AsyncStorage.clear();
            return new LocalBilling({ session: { getToken: async () => uid }, storeUrl, purchase });
        }
    };
});
