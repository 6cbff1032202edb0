import { approachScreens } from './Approach.js';
import { otherScreens } from './Other.js';
import { routeScreens } from './Routes.js';
import { timetableScreens } from './Timetables.js';

export async function premiumScreens(rider, look, sights) {
    await rider.open({ rider: 'premium' });
    for (const tab of [approachScreens, timetableScreens, routeScreens, otherScreens]) {
        await tab(rider, look, sights);
    }
}
