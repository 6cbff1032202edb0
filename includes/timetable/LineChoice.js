import { isSameDirection } from '../../functions/common/DirectionIds.js';
import { fold } from '../../functions/common/Folding.js';
import { unique } from '../../functions/common/Lists.js';

// A choice is an object from line id to the ids of its chosen directions.

export const isChosen = (choice, lineId, directionId) =>
    (choice[lineId] ?? []).some(id => isSameDirection(id, directionId));

const mentions = (texts, filter) => texts.some(text => fold(text).includes(fold(filter)));
const leadsTo = (direction, filter) => mentions([direction.name, ...direction.headsigns], filter);

export const filterLines = (lines, filter) =>
    lines.filter(
        line => mentions([line.shortName, line.longName], filter) || line.directions.some(each => leadsTo(each, filter))
    );

/** Adds a line, going where the filter points, or the same way as the lines already chosen, or its busiest way. */
export function chooseLine(choice, line, filter) {
    const chosen = Object.values(choice).flat();
    const direction =
        (filter.trim() && line.directions.find(each => leadsTo(each, filter))) ||
        line.directions.find(each => chosen.includes(each.id)) ||
        line.directions[0];
    return { ...choice, [line.id]: [direction.id] };
}

export const dropLine = (choice, lineId) => Object.fromEntries(Object.entries(choice).filter(([id]) => id !== lineId));

/** A line whose last direction is turned off is dropped. */
export function toggleDirection(choice, lineId, directionId) {
    const before = choice[lineId] ?? [];
    const after = before.includes(directionId) ? before.filter(id => id !== directionId) : [...before, directionId];
    return after.length > 0 ? { ...choice, [lineId]: after } : dropLine(choice, lineId);
}

/** One line, going the next of its ways. */
export function nextDirection(choice, { id, directions }) {
    const current = directions.findIndex(direction => isChosen(choice, id, direction.id));
    return { [id]: [directions[(current + 1) % directions.length].id] };
}

export const chosenDirections = (lines, choice) =>
    lines.flatMap(line => line.directions.filter(({ id }) => isChosen(choice, line.id, id)));

/** Only what the lines still offer, for a choice that was made before a revision. */
export function stillOffered(choice, lines) {
    const kept = lines.map(line => [line.id, chosenDirections([line], choice).map(({ id }) => id)]);
    return Object.fromEntries(kept.filter(([, ids]) => ids.length > 0));
}

/** Where the chosen directions lead: each one's commonest destination. */
export const destinationsOf = (lines, choice) =>
    unique(chosenDirections(lines, choice).map(direction => direction.headsigns[0]));
