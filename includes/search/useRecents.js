import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../Services.js';

/**
 * The items of a list of recents, such as `recentStops`. A pick adds to it just as the next screen opens, so a screen
 * that is behind another catches up only when it is in front again.
 */
export function useRecents(name) {
    const list = useServices()[name];
    const [items, setItems] = useState(list.getState().items);
    useFocusEffect(
        useCallback(() => {
            setItems(list.getState().items);
            return list.subscribe(state => setItems(state.items));
        }, [list])
    );
    return items;
}
