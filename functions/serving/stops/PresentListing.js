import { fold } from '../../common/Folding.js';
import { unique } from '../../common/Lists.js';
import { busiestCall, commonestHeadsigns, commonestTexts, runCountAt } from './Busiest.js';
import { stopsAfter } from './Courses.js';
import { hasRealtime, presentLine } from './PresentLines.js';

/** A second destination joins a direction's heading if this share of its buses go there. */
const HEADING_SHARE = 0.25;

const headingOf = ([headsign]) => fold(headsign).replace(/方面$/, '');

/** The name of the first Stop at which a direction's buses are not where any of its `twins`' are. */
function ownStopName(network, direction, twins) {
    const namesAlong = ({ calls }) =>
        stopsAfter(network, busiestCall(network, calls)).map(stop => network.stopName(stop));
    const others = twins.map(namesAlong);
    const own = namesAlong(direction).find((name, at) => others.every(names => names[at] !== name));
    return own ?? network.stopName(direction.stop);
}

/** Where directions have the same commonest sign, as round a loop, each puts a Stop of its own first: 高校前・西条駅. */
function presentDirections(network, directions) {
    const signs = directions.map(({ calls }) => commonestHeadsigns(network, calls));
    return directions.map((direction, at) => {
        const { id, aliases, stop, calls } = direction;
        const [commonest, ...others] = signs[at];
        const twins = directions.filter((_, other) => other !== at && headingOf(signs[other]) === headingOf(signs[at]));
        const heading = twins.length > 0 ? unique([ownStopName(network, direction, twins), commonest]) : [commonest];
        const toSecond = calls.filter(call => network.text(network.callHeadsign[call]) === others[0]);
        return {
            id,
            aliases,
            name: network.stopName(stop),
            headsigns: [heading.join('・'), ...others],
            mainHeadsigns: runCountAt(network, toSecond) > runCountAt(network, calls) * HEADING_SHARE ? 2 : 1,
            vias: commonestTexts(network, calls, call => network.callVia[call]),
            poles: commonestTexts(network, calls, call => network.poleLabel[network.callPole[call]])
        };
    });
}

export function presentListing(network, { line, members, directions }) {
    return Object.assign(presentLine(network, line), {
        aliases: unique(members.flatMap(({ id, aliases }) => [id, ...aliases])).filter(id => id !== line.id),
        operatorName: unique(members.map(member => network.operators[member.operator].name)).join('・'),
        hasRealtime: members.some(member => hasRealtime(network, member)),
        directions: presentDirections(network, directions)
    });
}
