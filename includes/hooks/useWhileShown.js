import { useFocusEffect } from '@react-navigation/native';
import { QueriesObserver, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

/**
 * Keeps some queries fetched for as long as this screen is in front, and returns options that only read them.
 * `subscribed: useIsFocused()` would do as much, but by redrawing both screens in full at every screen change.
 */
export function useWhileShown(queries) {
    const client = useQueryClient();
    const [fetcher] = useState(() => new QueriesObserver(client, queries));
    useEffect(() => fetcher.setQueries(queries), [fetcher, queries]);
    useFocusEffect(useCallback(() => fetcher.subscribe(() => {}), [fetcher]));
    return queries.map(query => ({ ...query, enabled: false }));
}
