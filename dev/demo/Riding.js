/** The point `fraction` of the way from one position to another. */
export function between(a, b, fraction) {
    const share = Math.min(1, Math.max(0, fraction || 0));
    return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

/** The point that lies `meters` along a leg's road. */
export function pointOnRoad({ road }, meters) {
    const next = road.findIndex(point => point.meters > meters);
    const [a, b] = next < 1 ? [road.at(next), road.at(next)] : [road[next - 1], road[next]];
    return between(a, b, (meters - a.meters) / (b.meters - a.meters));
}

/** How far along its road a leg's bus has come at `ms`, if it keeps to the timetable. */
export function scheduledMeters({ calls }, ms) {
    const next = calls.findIndex(call => call.arriveMs > ms);
    if (next < 1) {
        return calls.at(next).meters;
    }
    const [a, b] = [calls[next - 1], calls[next]];
    return a.meters + (b.meters - a.meters) * Math.max(0, (ms - a.departMs) / (b.arriveMs - a.departMs));
}
