import expoEnv from '@expo/env';
import configPlugins from 'expo/config-plugins.js';

const SETTINGS = [
    'API_URL',
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'GOOGLE_MAPS_ANDROID_KEY',
    'GOOGLE_MAPS_IOS_KEY',
    'PUBLISHER_NAME',
    'SUPPORT_EMAIL'
];

/** Reminders are local, but expo-notifications always asks for push, which a signing profile would then have to grant. */
const withoutPush = config =>
    configPlugins.withEntitlementsPlist(config, entitlements => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });

/** Adds this deployment's settings to app.json. A build without them would install and then reach nothing. */
export default function withSettings({ config, projectRoot }) {
    // `expo export` reads this file once before it has loaded .env.
    const mode = process.env.NODE_ENV ?? 'production';
    const env = { ...expoEnv.parseProjectEnv(projectRoot, { mode, silent: true }).env, ...process.env };
    const missing = SETTINGS.filter(name => !env[name]?.trim());
    if (missing.length > 0) {
        throw new Error(`Settings are missing: ${missing.join(', ')}. Copy .env.example to .env and fill it in.`);
    }
    if (!env.API_URL.startsWith('https://')) {
        throw new Error('API_URL must start with https://');
    }
    if (!/^[^\s@]+@[^\s@]+$/.test(env.SUPPORT_EMAIL)) {
        throw new Error('SUPPORT_EMAIL must be an e-mail address');
    }
    const maps = { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY };
    return withoutPush({
        ...config,
        plugins: [...config.plugins, ['react-native-maps', maps]],
        extra: {
            apiUrl: env.API_URL,
            firebase: { apiKey: env.FIREBASE_API_KEY, projectId: env.FIREBASE_PROJECT_ID },
            publisherName: env.PUBLISHER_NAME,
            supportEmail: env.SUPPORT_EMAIL
        }
    });
}
