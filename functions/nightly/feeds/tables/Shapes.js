import { ensure, range } from '../../../common/Lists.js';
import { packPath } from '../../../containers/PackedPaths.js';
import { isInJapan, readNumber } from '../../../gtfs/Values.js';
import { checkLimit } from '../FeedLimits.js';

/** The drawn paths with the given shape_ids, packed and in the same order. A missing one is empty. */
export async function readShapes(archive, shapeIds) {
    const wanted = new Set(shapeIds);
    const shapes = new Map();
    await archive.readIfPresent(
        'shapes.txt',
        ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
        row => {
            if (!row.get('shape_id') || !wanted.has(row.get('shape_id'))) {
                return;
            }
            const lat = readNumber(row.get('shape_pt_lat'));
            const lon = readNumber(row.get('shape_pt_lon'));
            const sequence = readNumber(row.get('shape_pt_sequence'));
            if (isInJapan({ lat, lon }) && sequence >= 0) {
                const values = ensure(shapes, row.get('shape_id'), () => []);
                values.push(sequence, lat, lon);
                checkLimit(archive.limits, 'pointsOfShape', values.length / 3, row);
            } else {
                archive.report.leaveOut('unreadable point', row, row.cells.join());
            }
        }
    );
    return shapeIds.map(id => {
        const values = shapes.get(id) ?? [];
        const order = range(0, values.length / 3).sort((a, b) => values[a * 3] - values[b * 3]);
        return packPath(order.map(at => ({ lat: values[at * 3 + 1], lon: values[at * 3 + 2] })));
    });
}
