import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { BillingError } from '../../includes/BillingService.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import Pill from '../ui/Pill.js';

const priceOf = ({ plan, priceLabel }) => t(`premium.prices.${plan}`, { price: priceLabel });

function PlanCard({ offer, isSelected, onPress }) {
    const name = t(`premium.plans.${offer.plan}`);
    const trial = offer.trialDays > 0 && t('premium.trial', { days: offer.trialDays });
    return (
        <Card
            role="radio"
            aria-checked={isSelected}
            label={spoken(name, priceOf(offer), trial)}
            isSelected={isSelected}
            onPress={onPress}
        >
            <Row gap="m">
                <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={isSelected ? 'primary' : 'muted'}
                />
                <Row fills apart wraps>
                    <Column>
                        <Label size="small" tone="muted">
                            {name}
                        </Label>
                        <Label size="title" bold>
                            {priceOf(offer)}
                        </Label>
                    </Column>
                    {trial && <Pill tone="live" label={trial} />}
                </Row>
            </Row>
        </Card>
    );
}

/** The plans on sale, their terms and the purchase button. */
export default function PlanOffer({ onBought }) {
    const { billing, entitlement } = useServices();
    const { data: offers, error, refetch } = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
    const [plan, setPlan] = useState('monthly');
    const [refusal, setRefusal] = useState(null);
    const isUnconfirmed = useStore(entitlement, state => state.isUnconfirmed);
    const offer = offers?.find(each => each.plan === plan) ?? offers?.[0];

    const [isBuying, buy] = useBusy(async () => {
        setRefusal(null);
        const bought = await entitlement.purchase(offer?.plan).catch(failure => {
            setRefusal(failure instanceof BillingError ? failure.reason : null);
        });
        if (bought?.premium) {
            onBought();
        }
    });

    if (isUnconfirmed) {
        return (
            <>
                <Banner tone="late" icon="timer-sand" text={t('premium.pending')} />
                <Button kind="main" label={t('premium.confirm')} isBusy={isBuying} onPress={buy} />
            </>
        );
    }

    function choices() {
        const terms = { price: priceOf(offer), days: offer.trialDays };
        return (
            <>
                <Column gap="s" role="radiogroup">
                    {offers.map(each => (
                        <PlanCard
                            key={each.plan}
                            offer={each}
                            isSelected={each === offer}
                            onPress={() => setPlan(each.plan)}
                        />
                    ))}
                </Column>
                {refusal && (
                    <Banner tone={refusal === 'cancelled' ? 'plain' : 'alarm'} text={t(`premium.${refusal}`)} />
                )}
                <Button
                    kind="main"
                    label={t(offer.trialDays > 0 ? 'premium.startTrial' : 'premium.buy')}
                    isBusy={isBuying}
                    onPress={buy}
                />
                <Label size="small" tone="muted">
                    {(offer.trialDays > 0 ? t('premium.trialTerms', terms) : '') + t('premium.terms', terms)}
                </Label>
            </>
        );
    }
    return <Loaded result={{ answer: offer, error, retry: refetch }}>{choices}</Loaded>;
}
