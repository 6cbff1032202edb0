import { directionsWithIds } from '../../functions/common/DirectionIds.js';
import { unique } from '../../functions/common/Lists.js';
import { towardLabel } from '../text/LineWords.js';

// A choice is an object from line id to the ids of its chosen directions.

export const chosenDirections = (lines, choice) =>
    lines.flatMap(line => directionsWithIds(line.directions, choice[line.id] ?? []));

/** Where most of a direction's buses go. */
export const destinationsOf = ({ headsigns, mainHeadsigns }) => headsigns.slice(0, mainHeadsigns);

/** Where the chosen directions lead, beginning with each one's commonest destination. */
export function headingOf(lines, choice) {
    const destinations = chosenDirections(lines, choice).map(destinationsOf);
    return towardLabel(unique([...destinations.map(([commonest]) => commonest), ...destinations.flat()]));
}

const withoutEmptyLines = entries => Object.fromEntries(entries.filter(([, ids]) => ids.length > 0));

export function toggleDirection(choice, lineId, directionId) {
    const before = choice[lineId] ?? [];
    const after = before.includes(directionId) ? before.filter(id => id !== directionId) : [...before, directionId];
    return withoutEmptyLines(Object.entries({ ...choice, [lineId]: after }));
}

/** One line, going the next of its ways. */
export function nextDirection(choice, line) {
    const current = line.directions.indexOf(chosenDirections([line], choice)[0]);
    return { [line.id]: [line.directions[(current + 1) % line.directions.length].id] };
}

/** A choice that may be from before a revision, in the ids that a Stop's lines have now. What has ended is left out. */
export function stillOffered(choice, lines) {
    const idsFor = line => [line.id, ...line.aliases].flatMap(id => choice[id] ?? []);
    return withoutEmptyLines(
        lines.map(line => [line.id, directionsWithIds(line.directions, idsFor(line)).map(({ id }) => id)])
    );
}
