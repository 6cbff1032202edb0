import { legalScreens } from './tour/About.js';
import { freeScreens } from './tour/Clips.js';
import { commuteScreens } from './tour/Commutes.js';
import { afterTheLastBus, emptySearches, lapsedPremium, withoutStops } from './tour/DeadEnds.js';
import { agingData, disruptions } from './tour/Disruptions.js';
import { failedCalls, offline } from './tour/Failures.js';
import { journeyStages, journeyStarts } from './tour/Journeys.js';
import { premiumScreens } from './tour/Screens.js';
import { searchScreens } from './tour/Search.js';

/** When and where a tour goes in the demo town. */
export const DEMO_SIGHTS = {
    now: '2026-06-02T08:47:00+09:00',
    stop: 'みなと駅前',
    lines: [/^12 /, /^15 /, /^24 /],
    neighbour: '県立病院',
    trip: ['みなと駅前', '青葉小学校'],
    doorToDoor: [
        ['西みなと駅', { kind: '駅' }],
        ['県立みなと病院', { kind: '施設' }]
    ],
    coach: ['みなと', '大阪']
};

/** Between them these show every screen and state. Each starts from a fresh install. */
export const TOURS = {
    premiumScreens,
    freeScreens,
    commuteScreens,
    journeyStages,
    journeyStarts,
    searchScreens,
    disruptions,
    agingData,
    failedCalls,
    offline,
    withoutStops,
    emptySearches,
    afterTheLastBus,
    lapsedPremium,
    legalScreens
};

/** Takes one of the tours, calling `visit(name)` on each screen once it has loaded. */
export function takeTour(tour, rider, visit, sights = DEMO_SIGHTS) {
    /** A state names its `sign`, the words or the element that prove that it is showing. */
    async function look(name, sign) {
        const element = typeof sign === 'string' ? rider.text(sign) : sign?.first();
        await (element?.waitFor() ?? rider.settled());
        // Dialogs fade in, and lists measure themselves.
        await rider.page.waitForTimeout(450);
        await (element?.scrollIntoViewIfNeeded() ?? rider.settled());
        await visit(name);
    }
    return tour(rider, look, sights);
}
