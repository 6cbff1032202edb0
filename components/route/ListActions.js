import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { stepEarlier, stepLater } from '../../includes/route/Searches.js';
import { useServices } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { Fixed } from '../ui/Content.js';
import { Row } from '../ui/Layout.js';
import ReturnButton from './ReturnButton.js';

const STEPS = { earlier: stepEarlier, later: stepLater };

function StepButton({ name, fills, request, answer, onSearch }) {
    const { api, notices } = useServices();
    const findRoutes = async when => (await api.route({ ...request, ...when })).routes;
    const [isBusy, step] = useBusy(() =>
        STEPS[name](request.mode, answer, findRoutes).then(
            when => (when ? onSearch(when) : notices.toast(t(`route.noStep.${name}`))),
            error => notices.toast(t(error.code === 'offline' ? 'error.offline' : 'error.other'))
        )
    );
    return (
        <Button fills={fills} label={t(`route.steps.${name}`)} disabled={isBusy || !answer.laterTime} onPress={step} />
    );
}

/** The buttons under a list. The way back starts where `route` ends. */
export default function ListActions({ route, ...list }) {
    const fitsOneRow = useTextScale() <= 1;
    return (
        <Fixed>
            <Row gap="xs" wraps centred>
                {Object.keys(STEPS).map(name => (
                    <StepButton key={name} name={name} fills={fitsOneRow} {...list} />
                ))}
                <ReturnButton request={list.request} route={route} />
            </Row>
        </Fixed>
    );
}
