import { useStore } from 'zustand';

import { useServices } from '../Services.js';

/** A part of the journey store's state. The journey itself changes with every fix, so pick something smaller. */
export const useJourney = select => useStore(useServices().journeys, select);
