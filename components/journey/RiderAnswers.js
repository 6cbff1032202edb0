import { MINUTE_MS } from '../../functions/common/Time.js';
import { alighted, boarded, missed } from '../../includes/journey/Changes.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Row } from '../ui/Layout.js';

const CHANGES = { boarded: (journey, nowMs) => boarded(journey, nowMs - MINUTE_MS), missed, alighted };

/** Buttons for what the app cannot see for itself. */
export default function RiderAnswers({ guidance, isBusLost }) {
    const { journeys } = useServices();
    const { stage, isRiding, isAboard, isDelayKnown, isEstimate, minutesLeft, stopsLeft } = guidance;
    const mayHaveLeft = !isAboard && (isRiding || minutesLeft <= 1);
    const offered = {
        boarded: isRiding ? isEstimate && !(isAboard && isDelayKnown) : mayHaveLeft,
        missed: mayHaveLeft && !isBusLost,
        alighted: stage === 'due' || (isRiding && stopsLeft === 1)
    };
    const answers = Object.keys(offered).filter(answer => offered[answer]);
    return (
        answers.length > 0 && (
            <Row wraps centred isRigid>
                {answers.map(answer => (
                    <Button
                        key={answer}
                        kind={answer === 'missed' ? 'plain' : 'tonal'}
                        label={t(`journey.${answer}`)}
                        onPress={() => journeys.change(CHANGES[answer])}
                    />
                ))}
            </Row>
        )
    );
}
