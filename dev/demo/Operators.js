import { HANEDA, INTERCHANGE, OSAKA, ROADS, TERMINAL, TOKYO } from './Stops.js';

const {
    coast,
    centre,
    hospital,
    bridge,
    east,
    library,
    westBank,
    school,
    eastBank,
    west,
    cape,
    hills,
    valley,
    lake,
    terraces
} = ROADS;

const minutesOf = time => time.split(':').reduce((hours, minutes) => hours * 60 + Number(minutes));
const at = (...times) => times.map(minutesOf);

function every(headway, first, last) {
    const count = Math.floor((minutesOf(last) - minutesOf(first)) / headway) + 1;
    return Array.from({ length: count }, (_, index) => minutesOf(first) + index * headway);
}

/** Start times by service: thinner on Saturdays, and thinner and shorter still on holidays. */
const allWeek = (headway, first, last) => ({
    weekday: every(headway, first, last),
    saturday: every(headway + 5, first, last),
    holiday: every(headway * 2, first, last).slice(1)
});

const fromWest = [...coast.toReversed(), TERMINAL, ...centre];

// A line runs both ways unless it is a `loop`, and comes back at the same times unless it has `returns`.
// Its `fare` is flat if a number and unknown if null, and otherwise goes by distance.
export const OPERATORS = [
    {
        id: 'minato',
        name: 'みなと交通',
        isLive: true,
        lines: [
            {
                number: '12',
                name: '病院線',
                color: '28559B',
                pole: 2,
                stops: [...fromWest, ...hospital],
                starts: allWeek(15, '5:46', '23:20')
            },
            {
                number: '12',
                name: '病院線',
                color: '28559B',
                pole: 2,
                stops: fromWest,
                starts: { weekday: at('7:09', '8:09', '9:18', '11:03', '13:03') },
                note: '大学の休業日も運行します'
            },
            {
                number: '7',
                name: '青葉台線',
                color: 'B5441E',
                pole: 1,
                stops: [centre[0], TERMINAL, ...bridge, ...east],
                starts: allWeek(20, '6:11', '22:40')
            },
            {
                number: '31',
                name: '青葉高校線',
                color: '2E7048',
                stops: [...library, ...westBank, ...school],
                starts: allWeek(20, '6:40', '20:40')
            },
            {
                number: '3',
                name: '河岸線',
                color: '6B4FA3',
                pole: 1,
                stops: [TERMINAL, ...bridge, ...eastBank],
                starts: allWeek(30, '6:35', '21:05')
            },
            {
                number: '8',
                name: '東循環線',
                color: '8A5A00',
                pole: 1,
                stops: [TERMINAL, ...bridge, ...east, ...school.toReversed()],
                starts: allWeek(60, '7:00', '19:00'),
                fare: 310
            },
            {
                number: '15',
                name: 'モール線',
                color: 'A8326E',
                pole: 3,
                stops: [TERMINAL, ...centre.slice(0, 2), ...west],
                starts: allWeek(20, '7:05', '21:45')
            },
            {
                number: '21',
                name: '水族館線',
                color: '00707F',
                pole: 3,
                stops: [TERMINAL, coast[0], ...cape],
                starts: allWeek(40, '8:20', '18:20')
            },
            {
                number: '24',
                name: '桜台線',
                pole: 2,
                stops: [TERMINAL, ...centre.slice(0, 5), ...hills],
                starts: {
                    ...allWeek(30, '6:10', '22:10'),
                    weekday: [...every(30, '6:10', '23:40'), ...at('24:20', '25:10')]
                }
            },
            {
                name: '工業団地シャトル',
                pole: 1,
                stops: [TERMINAL, east[1]],
                starts: { weekday: at('7:30', '8:00', '17:30', '18:00') },
                fare: 0
            },
            {
                number: '深夜',
                name: 'ミッドナイト線',
                color: '303A52',
                pole: 2,
                stops: [...fromWest, ...hospital],
                starts: { daily: every(20, '23:20', '29:40') },
                fare: 500
            }
        ]
    },
    {
        id: 'yamabiko',
        name: 'やまびこバス',
        lines: [
            {
                number: '循環',
                name: 'まちなか循環',
                color: '2E7048',
                pole: 4,
                loop: true,
                stops: [TERMINAL, bridge[0], valley[0], library[1], library[0], centre[1], centre[0], TERMINAL],
                starts: { daily: every(30, '7:10', '19:10') },
                fare: 100
            },
            {
                number: '山1',
                name: '温泉線',
                color: '2E7048',
                pole: 4,
                stops: [TERMINAL, bridge[0], ...valley],
                starts: allWeek(90, '7:08', '19:08')
            },
            {
                number: '山2',
                name: '鏡湖線',
                stops: [valley[8], ...lake],
                starts: { daily: at('8:00', '12:30', '16:45') },
                fare: null
            },
            {
                name: '棚田の里線',
                stops: [valley[8], ...terraces],
                starts: { alternate: at('9:30', '14:00') },
                fare: 200,
                needsBooking: true,
                note: '前日の17時までに電話で予約してください'
            }
        ]
    },
    {
        id: 'shiokaze',
        name: 'しおかぜ高速バス',
        isCoach: true,
        lines: [
            {
                name: 'しおかぜライナー東京号',
                pole: 5,
                stops: [TERMINAL, INTERCHANGE, ...TOKYO],
                starts: { daily: every(120, '6:30', '18:30') }
            },
            {
                name: 'ナイトしおかぜ大阪号',
                pole: 5,
                stops: [TERMINAL, INTERCHANGE, ...OSAKA],
                starts: { daily: at('23:10') },
                metersPerMinute: 570,
                needsBooking: true,
                note: '3列シート・トイレ付き'
            },
            {
                name: '羽田空港線',
                pole: 5,
                stops: [TERMINAL, INTERCHANGE, ...HANEDA],
                starts: { daily: at('2:40', '5:00', '9:00', '13:00') },
                returns: { daily: at('11:00', '16:00', '21:30') }
            }
        ]
    }
];
