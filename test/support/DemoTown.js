import { demoRegion } from '../../dev/cli/Regions.js';
import { DEMO_PLACES } from '../../dev/demo/Places.js';
import { openPlaceIndex, packPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { startBackend } from './TestBackend.js';

export const openDemoPlaces = async () => openPlaceIndex(await packPlaceIndex(DEMO_PLACES));

export async function startDemoTown(t, options) {
    const api = await startBackend(t, [], { places: await openDemoPlaces(), imports: false, ...options });
    api.entries.push(...demoRegion(api.site.publish).feeds);
    await api.refresh();
    return api;
}
