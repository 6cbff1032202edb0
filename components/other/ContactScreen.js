import Constants from 'expo-constants';

import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { publisherDetails } from '../../includes/Publisher.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import Page from '../ui/Page.js';

export default function ContactScreen({ navigation }) {
    const { openLink } = useOpeners();
    const { publisher, email } = publisherDetails();
    const subject = encodeURIComponent(t('contact.subject', { version: Constants.expoConfig.version }));
    return (
        <Page title={t('contact.title')}>
            <Scroller>
                <Card>
                    <Heading size="body" title={t('contact.aboutApp')} />
                    <Label tone="muted">{t('contact.aboutAppText')}</Label>
                    <Column>
                        <Label>{t('contact.publisher', { publisher })}</Label>
                        <Label selectable>{email}</Label>
                    </Column>
                    <Button
                        kind="main"
                        icon="email-outline"
                        label={t('contact.write')}
                        onPress={() => openLink(`mailto:${email}?subject=${subject}`)}
                    />
                </Card>
                <Card>
                    <Heading size="body" title={t('contact.aboutBuses')} />
                    <Label tone="muted">{t('contact.aboutBusesText')}</Label>
                    <Button label={t('contact.operators')} onPress={() => navigation.push('Operators')} />
                </Card>
            </Scroller>
        </Page>
    );
}
