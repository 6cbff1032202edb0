import { useState } from 'react';

import { titleOf } from '../../includes/journey/JourneyWords.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import { Dialog } from '../ui/Dialogs.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import AlarmCard from './AlarmCard.js';
import JourneyAlerts from './JourneyAlerts.js';
import LaterLegs from './LaterLegs.js';
import PhoneNotes from './PhoneNotes.js';
import RiderAnswers from './RiderAnswers.js';
import StageCard from './StageCard.js';
import TroubleCard from './TroubleCard.js';

function Guide({ itinerary, guidance, onEnd }) {
    const { trouble, isRiding, legIndex, stage } = guidance;
    const shown = { itinerary, guidance };
    // Directions to a bus that cannot be taken would only mislead.
    const isBusLost = trouble?.legIndex === legIndex && !isRiding && trouble.kind !== 'revised';
    return (
        <Scroller key={Boolean(trouble)}>
            {trouble && <TroubleCard {...shown} />}
            {!isBusLost && <StageCard {...shown} />}
            {stage === 'arrive' ? (
                <Button kind="main" label={t('journey.finish')} onPress={onEnd} />
            ) : (
                <RiderAnswers guidance={guidance} isBusLost={isBusLost} />
            )}
            <JourneyAlerts itinerary={itinerary} />
            {stage !== 'arrive' && !isBusLost && (
                <>
                    <AlarmCard {...shown} />
                    <LaterLegs {...shown} />
                    <PhoneNotes isLocated={guidance.basis === 'position'} />
                </>
            )}
        </Scroller>
    );
}

export default function JourneyScreen({ navigation }) {
    const { journeys } = useServices();
    const itinerary = useJourney(({ journey }) => journey?.itinerary);
    const guidance = useJourney(state => state.guidance);
    const [isEnding, setEnding] = useState(false);
    function end() {
        setEnding(false);
        navigation.goBack();
        journeys.end();
    }
    if (!guidance) {
        return (
            <Page title={t('journey.title')} backIcon="chevron-down">
                <NothingHere icon="flag-checkered" title={t('journey.ended')}>
                    <Button label={t('common.close')} onPress={navigation.goBack} />
                </NothingHere>
            </Page>
        );
    }
    const onEnd = guidance.stage === 'arrive' ? end : () => setEnding(true);
    const [pole] = legsOf(itinerary)[guidance.legIndex].calls;
    const map = {
        icon: 'map-outline',
        label: t('journey.map'),
        onPress: () => navigation.push('StopMap', { stopId: pole.stopId, stopName: pole.name, pole })
    };
    return (
        <Page
            title={titleOf(guidance)}
            backIcon="chevron-down"
            actions={[...(guidance.isRiding ? [] : [map]), { label: t('journey.end'), onPress: onEnd }]}
        >
            <Guide itinerary={itinerary} guidance={guidance} onEnd={onEnd} />
            {isEnding && (
                <Dialog
                    title={t('journey.endTitle')}
                    text={t('journey.endText')}
                    closeLabel={t('journey.keepGoing')}
                    confirm={{ label: t('journey.finish'), onPress: end }}
                    onClose={() => setEnding(false)}
                />
            )}
        </Page>
    );
}
