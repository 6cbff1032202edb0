import { calledOffStatus } from '../../includes/buses/BusWords.js';
import { liveAsOf } from '../../includes/live/BusStatus.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import BusCard from '../buses/BusCard.js';
import Alerts from '../live/Alerts.js';
import Label from '../ui/Label.js';
import { Column, Row, Rule } from '../ui/Layout.js';
import { ResultError, SkeletonLine } from '../ui/Loaded.js';
import { Pills } from '../ui/Pill.js';
import NextBus, { spokenNextBus } from './NextBus.js';

/** A long name breaks at the arrow between its Stops rather than inside one. */
export const ClipName = ({ name }) => (
    <Row wraps gap="xs">
        {name.split(/ (?=→ )/).map((part, at) => (
            <Label key={at} size="title" bold>
                {part}
            </Label>
        ))}
    </Row>
);

/**
 * What the cards of a line and of a pair share. In order:
 * - `name`, or a `head` that holds it beside controls, and `about`, the small print under it
 * - `calledOff`: buses left out, and `next`, the props of NextBus if there is a bus
 * - `later`: `{view, words}` for the buses after it
 * - `notes`: sentences, each `{text, tone}`. One without text is skipped
 * - `alerts`: the props of Alerts, and `result`, whose error shows with a retry
 */
export default function ClipCard({ name, head, about, calledOff, next, later, notes, alerts, result, onPress }) {
    const status = calledOffStatus(calledOff);
    const sentences = notes.filter(note => note.text);
    // The page's own pill says that the phone is offline.
    const hasFailed = Boolean(result.error) && result.error.code !== 'offline';
    const isLoading = !next && sentences.length === 0 && !hasFailed;

    const smallPrint = dotted(about, next && liveAsOf([next.bus]));
    const before = spoken(name, smallPrint, status?.label, isLoading && t('common.loading'));
    const nextAt = next && spokenNextBus(next);
    const after = spoken(later?.words, ...sentences.map(note => note.text));
    const below = (
        <Column gap="s">
            <Alerts isCompact {...alerts} />
            {hasFailed && <ResultError {...result} isBrief={Boolean(next)} />}
        </Column>
    );
    return (
        <BusCard
            above={head}
            below={below}
            labelAt={nowMs => spoken(before, next && nextAt(nowMs), after)}
            onPress={onPress}
        >
            <Column>
                {!head && <ClipName name={name} />}
                <Label size="small" tone="muted">
                    {smallPrint}
                </Label>
            </Column>
            {status && <Pills statuses={[status]} />}
            {next && <NextBus {...next} />}
            {next && (later || sentences.length > 0) && <Rule />}
            {later?.view}
            {sentences.map(({ text, tone = 'muted' }) => (
                <Label key={text} size={next ? 'small' : 'body'} bold={tone === 'primary'} tone={tone}>
                    {text}
                </Label>
            ))}
            {isLoading && <SkeletonLine width="60%" />}
        </BusCard>
    );
}
