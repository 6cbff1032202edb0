import { useMemo } from 'react';

import { DAY_MS } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { identityOf } from '../../includes/journey/Itinerary.js';
import { journeyOf } from '../../includes/journey/Journey.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { useStartJourney } from './useStartJourney.js';

/** A route can be followed from a day before its `span` to its end. */
export const useIsInTime = span =>
    useTicking(nowMs => nowMs >= Date.parse(span.departAt) - DAY_MS && nowMs <= Date.parse(span.arriveAt));

/** このルートで行く. `prepare(journey)` adds what is known of the buses. */
export default function FollowButton({ itinerary, span, prepare, ...rest }) {
    const { start, question } = useStartJourney();
    const unstarted = useMemo(() => journeyOf(itinerary), [itinerary]);
    const followed = useJourney(({ journey }) => journey?.itinerary);
    const isFollowed = followed && identityOf(followed) === identityOf(itinerary);
    const isInTime = useIsInTime(span);
    return isInTime || isFollowed ? (
        <>
            <Button
                kind="main"
                icon="navigation-variant-outline"
                label={t(isFollowed ? 'journey.resume' : 'journey.follow')}
                onPress={() => start(prepare(unstarted))}
                {...rest}
            />
            {question}
        </>
    ) : null;
}
