import { trueExtent } from '../../includes/approach/Board.js';
import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { liveAsOf } from '../../includes/live/BusStatus.js';
import { clockTime, dayAndTime, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Label from '../ui/Label.js';
import { Column, Gap } from '../ui/Layout.js';

/** When a result was fetched, with the day if that was not just now, and how old the live data on its `buses` is. */
export function Updated({ result, buses = [] }) {
    const isRecent = useIsRecent(result);
    const format = isRecent ? clockTime : dayAndTime;
    return (
        result.answer && (
            <Label size="small" tone="muted" centred>
                {dotted(t('approach.updated', { time: format(result.fetchedAt) }), isRecent && liveAsOf(buses))}
            </Label>
        )
    );
}

/** The end of a board. `extent` says which buses it lists. */
export default function BoardFooter({ result, extent, children }) {
    return (
        <Column>
            <Gap />
            {extent && (
                <Label size="small" tone="muted" centred>
                    {trueExtent(extent, result.answer)}
                </Label>
            )}
            <Updated result={result} buses={result.answer?.buses ?? result.answer?.rides} />
            {children}
        </Column>
    );
}
