import { useFocusEffect } from '@react-navigation/native';
import { QueriesObserver, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

// Queries that are kept fetched for as long as their screen is in front. `subscribed: useIsFocused()` would do as
// much, but by redrawing both screens in full at every screen change. So one observer reads and another fetches. The
// reader comes first, or React would draw the screen again on finding that a fetch had begun.

const readOnly = query => ({ ...query, enabled: false });

function useFetcher(queries) {
    const client = useQueryClient();
    const held = useRef({ queries, fetcher: null });
    useEffect(() => {
        held.current.queries = queries;
        held.current.fetcher?.setQueries(queries);
    });
    useFocusEffect(
        useCallback(() => {
            const { current } = held;
            // Setting up and sending a request takes long enough to hold up the screen's first frame.
            const timer = setTimeout(() => {
                current.fetcher = new QueriesObserver(client, current.queries);
                current.fetcher.subscribe(() => {});
            });
            return () => {
                clearTimeout(timer);
                current.fetcher?.destroy();
                current.fetcher = null;
            };
        }, [client])
    );
}

export function useQueryWhileShown(query) {
    const result = useQuery(readOnly(query));
    useFetcher([query]);
    return result;
}

export function useQueriesWhileShown(queries) {
    const results = useQueries({ queries: queries.map(readOnly) });
    useFetcher(queries);
    return results;
}
