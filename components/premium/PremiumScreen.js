import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Page from '../ui/Page.js';
import PlanOffer from './PlanOffer.js';
import { usePlanStatus } from './usePlanStatus.js';
import { useRestore } from './useRestore.js';

const BENEFITS = {
    places: 'map-marker-radius-outline',
    walks: 'walk',
    hours: 'hours-24',
    lines: 'layers-triple-outline',
    between: 'ray-start-arrow',
    lineStops: 'format-list-bulleted',
    clips: 'bookmark-multiple-outline',
    reorder: 'swap-vertical'
};

export default function PremiumScreen({ navigation }) {
    const { billing, notices } = useServices();
    const isPremium = useIsPremium();
    const [isRestoring, restore] = useRestore();

    function returnWithPremium() {
        notices.toast(t('premium.bought'));
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    return (
        <Page title={t('premium.title')}>
            <Scroller>
                <Banner tone={isPremium ? 'live' : 'plain'} icon="crown-outline" text={usePlanStatus()} />
                <Card>
                    <Heading title={t('premium.lead')} />
                    {Object.entries(BENEFITS).map(([feature, icon]) => (
                        <Row key={feature} gap="m">
                            <Icon name={icon} size={20} tone="primary" />
                            <Label>{t(`lock.${feature}.label`)}</Label>
                        </Row>
                    ))}
                </Card>
                {!isPremium &&
                    (billing ? (
                        <PlanOffer onBought={returnWithPremium} />
                    ) : (
                        <Banner tone="late" text={t('premium.unavailable')} />
                    ))}
                <Button kind="plain" label={t('premium.restore')} isBusy={isRestoring} onPress={restore} />
                <Row centred wraps gap="xl">
                    {['terms', 'privacy'].map(name => (
                        <Button
                            key={name}
                            kind="quiet"
                            label={t(`legal.${name}.title`)}
                            onPress={() => navigation.push('Legal', { name })}
                        />
                    ))}
                </Row>
            </Scroller>
        </Page>
    );
}
