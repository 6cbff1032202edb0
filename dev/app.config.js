import production from '../app.json' with { type: 'json' };

const { name, slug, version, userInterfaceStyle } = production.expo;

export default {
    name,
    slug,
    version,
    userInterfaceStyle,
    platforms: ['web', 'ios', 'android'],
    web: { lang: 'ja' },
    extra: { publisherName: 'そろバス開発版', supportEmail: 'support@example.com' }
};
