import Constants from 'expo-constants';
import { Image, StyleSheet } from 'react-native';

import icon from '../../assets/icon.png';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import { RowsCard } from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Page from '../ui/Page.js';

export default function AppInfoScreen({ navigation }) {
    return (
        <Page title={t('about.title')}>
            <Scroller>
                <Column style={styles.masthead}>
                    <Image source={icon} style={styles.icon} aria-hidden />
                    <Label size="headline" bold>
                        {t('common.appName')}
                    </Label>
                    <Label tone="muted" centred>
                        {t('about.tagline')}
                    </Label>
                    <Label size="small" tone="muted">
                        {t('about.version', { version: Constants.expoConfig.version })}
                    </Label>
                </Column>
                <RowsCard>
                    <ListRow
                        icon="database-outline"
                        title={t('about.credits')}
                        onPress={() => navigation.push('Credits')}
                    />
                    <ListRow
                        icon="code-tags"
                        title={t('about.libraries')}
                        onPress={() => navigation.push('Libraries')}
                    />
                </RowsCard>
                <RowsCard>
                    <ListRow
                        icon="shield-account-outline"
                        title={t('legal.privacy.title')}
                        onPress={() => navigation.push('Legal', { name: 'privacy' })}
                    />
                    <ListRow
                        icon="file-document-outline"
                        title={t('legal.terms.title')}
                        onPress={() => navigation.push('Legal', { name: 'terms' })}
                    />
                    <ListRow
                        icon="email-outline"
                        title={t('contact.title')}
                        onPress={() => navigation.push('Contact')}
                    />
                </RowsCard>
                <Label size="small" tone="muted">
                    {t('about.caution')}
                </Label>
            </Scroller>
        </Page>
    );
}

const styles = StyleSheet.create({
    masthead: { alignItems: 'center', paddingVertical: SPACE.m },
    icon: { width: 88, height: 88, marginBottom: SPACE.s, borderRadius: RADIUS.card }
});
