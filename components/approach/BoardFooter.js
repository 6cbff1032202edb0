import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { clockTime, dayAndTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Label from '../ui/Label.js';
import { Column, Gap } from '../ui/Layout.js';

/** When a result was fetched, with the day if that was not just now. */
export function Updated({ result }) {
    const format = useIsRecent(result) ? clockTime : dayAndTime;
    return (
        result.answer && (
            <Label size="small" tone="muted" centred>
                {t('approach.updated', { time: format(result.fetchedAt) })}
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
                    {extent}
                </Label>
            )}
            <Updated result={result} />
            {children}
        </Column>
    );
}
