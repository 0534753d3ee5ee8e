import { queryOptions } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { queryClient } from '../../utils/queryClient';

const STATUS_KEY = ['music', 'status'];
const PLAYBACK_KEY = ['music', 'playback'];

/** A failed request is repeated sooner, so that the tile recovers from a network outage without a touch. */
const getRefetchInterval = (query) => (query.state.status === 'error' ? MINUTE_MS : HOUR_MS);

export function createStatusQuery(music) {
    return queryOptions({
        queryKey: STATUS_KEY,
        queryFn: () => music.getStatus(),
        refetchInterval: getRefetchInterval,
    });
}

export function createPlaybackQuery(music, isEnabled) {
    return queryOptions({ queryKey: PLAYBACK_KEY, queryFn: () => music.getPlayback(), enabled: isEnabled });
}

export function createItemsQuery(music, section) {
    return queryOptions({
        queryKey: ['music', 'items', section],
        queryFn: () => music.listItems(section),
        staleTime: MINUTE_MS,
        refetchInterval: getRefetchInterval,
    });
}

export function refetchStatus() {
    return queryClient.invalidateQueries({ queryKey: STATUS_KEY });
}

export function refetchPlayback() {
    return queryClient.invalidateQueries({ queryKey: PLAYBACK_KEY });
}
