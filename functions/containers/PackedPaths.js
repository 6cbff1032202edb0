const STEPS_PER_DEGREE = 1e6;

export const toSteps = degrees => Math.round(degrees * STEPS_PER_DEGREE);
export const toDegrees = steps => steps / STEPS_PER_DEGREE;

/** Points as differences from the point before, which compress to a fraction of their size. */
export function packPath(points) {
    const steps = Int32Array.from(points.flatMap(point => [toSteps(point.lat), toSteps(point.lon)]));
    return steps.map((value, at) => value - (steps[at - 2] ?? 0));
}

export function unpackPath(packed) {
    const points = [];
    for (let at = 0, lat = 0, lon = 0; at < packed.length; at += 2) {
        lat += packed[at];
        lon += packed[at + 1];
        points.push({ lat: toDegrees(lat), lon: toDegrees(lon) });
    }
    return points;
}

/** Points as the API gives them: `[lat, lon]`, to about 10 cm. */
export const toPath = points => points.map(({ lat, lon }) => [toDegrees(toSteps(lat)), toDegrees(toSteps(lon))]);
