import { longitudeScale, METERS_PER_DEGREE } from '../../common/Geo.js';
import { groupBy, sortBy, sumOf } from '../../common/Lists.js';

// Walks grow with the square of the poles in an area, so crowding is measured on a grid before any walk is.

const SQUARE_METERS = 1000;
const MIDDLE_LATITUDE = 35;
const SQUARES_IN_ROW = 100_000;
const AROUND = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => row * SQUARES_IN_ROW + column));

/** What all feeds together may bring. Central Hiroshima has 200 poles within a walk. */
const NETWORK_LIMITS = { polesInSquare: 1024, walks: 50_000_000 };

function squareOf({ lat, lon }) {
    const squares = degrees => Math.floor((degrees * METERS_PER_DEGREE) / SQUARE_METERS);
    return squares(lat) * SQUARES_IN_ROW + squares(lon * longitudeScale(MIDDLE_LATITUDE));
}

/** A Map from each square of about a kilometre to the poles in it. */
export const groupBySquare = poles => groupBy(poles, squareOf);

/** Roughly how many walks there are, counting up to `most` poles a square. A walk's circle is a third of nine squares. */
export function estimateWalks(squares, most = Infinity) {
    const polesIn = square => Math.min(most, squares.get(square)?.length ?? 0);
    const inReach = square => Math.max(polesIn(square), sumOf(AROUND, step => polesIn(square + step)) / 3);
    return sumOf([...squares.keys()], square => polesIn(square) * inReach(square));
}

/**
 * The poles that get walks, which is all of them unless feeds that each keep to their limits overcrowd an area together.
 * There the feeds with fewest poles come first, so a feed that floods a town does not cost its operators their walks.
 */
export function polesWithWalks(poles) {
    const squares = groupBySquare(poles);
    let most = NETWORK_LIMITS.polesInSquare;
    while (estimateWalks(squares, most) > NETWORK_LIMITS.walks) {
        most /= 2;
    }
    const fewestFirst = members =>
        sortBy([...groupBy(members, pole => pole.edition).values()], own => own.length).flat();
    return new Set(
        [...squares.values()].flatMap(members =>
            members.length > most ? fewestFirst(members).slice(0, most) : members
        )
    );
}
