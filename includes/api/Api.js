import * as Answers from '../../functions/common/schemas/Answers.js';
import { Entitlement } from '../../functions/common/schemas/Model.js';

/** The backend's calls by name. Each takes its parameters and an abort signal, and carries its answer's `schema`. */
export function createApi(call) {
    const define = (schema, requestOf) =>
        Object.assign((params, signal) => call(schema, { ...requestOf(params), signal }), { schema });
    const get = (schema, url) => define(schema, params => ({ url, params }));
    return {
        nearby: get(Answers.NearbyAnswer, '/stops/nearby'),
        searchStops: get(Answers.StopSearchAnswer, '/stops/search'),
        stop: define(Answers.StopAnswer, ({ stopId }) => ({ url: `/stops/${stopId}` })),
        approach: get(Answers.ApproachAnswer, '/approach'),
        timetable: get(Answers.TimetableAnswer, '/timetable'),
        week: get(Answers.WeekAnswer, '/timetable/week'),
        stopToStop: get(Answers.StopToStopAnswer, '/stoptostop'),
        route: define(Answers.RouteAnswer, data => ({ url: '/route', method: 'post', data })),
        lineStops: define(Answers.LineStopsAnswer, ({ lineId, ...params }) => ({
            url: `/lines/${lineId}/stops`,
            params
        })),
        tripPath: define(Answers.TripPathAnswer, ({ tripId, ...params }) => ({ url: `/trips/${tripId}/path`, params })),
        searchPlaces: get(Answers.PlaceSearchAnswer, '/places/search'),
        areas: get(Answers.AreasAnswer, '/highway/areas'),
        highway: get(Answers.HighwayAnswer, '/highway'),
        operators: get(Answers.OperatorsAnswer, '/operators'),
        entitlement: get(Entitlement, '/entitlement')
    };
}
