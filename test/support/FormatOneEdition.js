/**
 * An edition as release 0.2.0 compiled it, for the feed `feed0`. R1 costs 200 yen, R2 150, and nothing runs on 11 August:
 *
 *     R1 service=weekday block=b: A 8:00, B 8:10
 *     R1 service=sunday: A 9:00, B 9:10
 *     R2 service=weekday block=b: B 8:11, C 8:20
 */
export const formatOneEdition = () => ({
    firstDay: 20454,
    lastDay: 20818,
    publisher: '',
    parts: {
        schedule: {
            operators: [{ id: '25c18bf8edf0', name: 'テスト交通', url: 'https://bus.example/' }],
            lines: [
                {
                    id: '286e23e46dd0',
                    operatorId: '25c18bf8edf0',
                    shortName: 'R1',
                    longName: '',
                    color: null,
                    kind: 'local',
                    url: null
                },
                {
                    id: '0ece7bf1f914',
                    operatorId: '25c18bf8edf0',
                    shortName: 'R2',
                    longName: '',
                    color: null,
                    kind: 'local',
                    url: null
                }
            ],
            services: [
                {
                    weekdays: 62,
                    firstDay: 20454,
                    lastDay: 20818,
                    followsHolidays: true,
                    added: [],
                    removed: [20676],
                    dayShift: 0
                },
                {
                    weekdays: 1,
                    firstDay: 20454,
                    lastDay: 20818,
                    followsHolidays: true,
                    added: [],
                    removed: [20676],
                    dayShift: 0
                }
            ],
            poles: [
                { name: 'A', reading: '', label: '', lat: 34.859864, lon: 138.052808, stationId: 'A' },
                { name: 'B', reading: '', label: '', lat: 34.859864, lon: 138.085617, stationId: 'B' },
                { name: 'C', reading: '', label: '', lat: 34.859864, lon: 138.118425, stationId: 'C' }
            ],
            patternLine: Int32Array.of(0, 1),
            patternNote: Int32Array.of(0, 0),
            patternCallCounts: Int32Array.of(2, 2),
            patternTripCounts: Int32Array.of(2, 1),
            callPole: Int32Array.of(0, 1, 1, 2),
            callFlags: Uint8Array.of(17, 2, 17, 2),
            callHeadsign: Int32Array.of(1, 1, 2, 2),
            callVia: Int32Array.of(0, 0, 0, 0),
            callFastestHop: Uint16Array.of(10, 0, 9, 0),
            tripStart: Uint16Array.of(480, 540, 491),
            tripService: Int32Array.of(0, 1, 0),
            tripNote: Int32Array.of(0, 0, 0),
            tripProfile: Int32Array.of(0, 0, 2),
            arrivalOffsets: Uint16Array.of(0, 10, 0, 9),
            departureOffsets: Uint16Array.of(0, 10, 0, 9),
            throughRuns: [[0, 2]],
            texts: ['', 'B', 'C']
        },
        fares: {
            rules: {
                zoneCount: 4,
                rowKeys: Float64Array.of(5, 12),
                rowStarts: Int32Array.of(0, 1, 2),
                destinations: Int32Array.of(2, 0),
                lowest: Uint16Array.of(200, 150),
                highest: Uint16Array.of(200, 150)
            },
            flatFares: [null],
            patternRoute: Int32Array.of(0, 1),
            patternAgency: Int32Array.of(0, 0),
            callZone: Int32Array.of(1, 2, 2, 3)
        },
        shapes: { paths: [Int32Array.of()], patternPath: Int32Array.of(0, 0) },
        ids: {
            operatorIds: [['a', '25c18bf8edf0']],
            routeIds: ['R1', 'R2'],
            stopIds: ['A', 'B', 'B', 'C'],
            stationIds: ['A', 'B', 'B', 'C'],
            tripIds: ['t1', 't2', 't3'],
            tripNumbering: Int32Array.of(0, 0, 0),
            numberings: [[1, 2]]
        }
    },
    omissions: []
});
