import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { alreadyAboard, notYetThere, withReports } from '../../includes/journey/Changes.js';
import { identityOf, itineraryOfRide } from '../../includes/journey/Itinerary.js';
import { journeyOf } from '../../includes/journey/Journey.js';
import { useServices } from '../../includes/Services.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import { Dialog } from '../ui/Dialogs.js';

/** The screens that only lead up to a journey, which Back should not return to. */
const PICKERS = ['JustLeft', 'AlightPicker', 'Journey'];

/**
 * `start(journey)` follows a journey and opens its screen. `startRide(key, {isAboard, withoutSignal})` does so for the
 * ride that a RideKey names, or for the journey `withoutSignal()` if the backend cannot be asked. Render `question`,
 * which asks before another journey is ended. `onDone` hears when the screen is left.
 */
export function useStartJourney(onDone) {
    const navigation = useNavigation();
    const { api, clock, journeys, notices } = useServices();
    const [waiting, setWaiting] = useState(null);

    function open() {
        onDone?.();
        const state = navigation.getState();
        const routes = [...state.routes.filter(({ name }) => !PICKERS.includes(name)), { name: 'Journey' }];
        navigation.reset({ ...state, index: routes.length - 1, routes });
    }

    function begin(journey) {
        setWaiting(null);
        return journeys.start(journey) ? open() : notices.toast(t('journey.isOver'));
    }

    function start(journey) {
        const { journey: current, guidance } = journeys.getState();
        if (!current || guidance.stage === 'arrive') {
            return begin(journey);
        }
        const isSame = identityOf(current.itinerary) === identityOf(journey.itinerary);
        return isSame ? open() : setWaiting({ journey, name: placeName(current.itinerary.to) });
    }

    async function startRide(key, { isAboard = false, withoutSignal } = {}) {
        const { rides, code = 'not_found' } = await api.rides({ rides: [key], withPaths: true }).catch(error => error);
        const journey = rides?.[0]
            ? withReports(journeyOf(itineraryOfRide(rides[0].ride)), rides)
            : !rides && withoutSignal?.();
        if (!journey) {
            onDone?.();
            return notices.toast(t(`error.${code}`, { defaultValue: t('error.other') }));
        }
        return start((isAboard ? alreadyAboard : notYetThere)(journey, clock.now()));
    }

    const question = waiting && (
        <Dialog
            title={t('journey.replaceTitle')}
            text={t('journey.replaceText', { name: waiting.name })}
            confirm={{ label: t('journey.replace'), onPress: () => begin(waiting.journey) }}
            onClose={() => setWaiting(null)}
        />
    );
    return { start, startRide, question };
}
