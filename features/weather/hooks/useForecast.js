import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MINUTE_MS } from '../../../constants/time';
import { useServices } from '../../../services/ServicesContext';
import { useClockStore } from '../../../stores/clockStore';
import { queryClient } from '../../../utils/queryClient';
import { clearFailureDelay, refreshForecast, selectForecast, useForecastCache } from '../forecastCache';
import { createOutlook } from '../utils/outlook';
import useCoordinates from './useCoordinates';

/** How often refreshForecast checks whether a request is due. */
const CHECK_INTERVAL_MS = MINUTE_MS;
/** Every time zone's midnight falls on a quarter of an hour. */
const OUTLOOK_INTERVAL_MS = 15 * MINUTE_MS;

/** Repeats a failed request at once. */
export function retryForecast() {
    clearFailureDelay();
    return queryClient.invalidateQueries({ queryKey: ['forecast'] }, { cancelRefetch: false });
}

/**
 * Returns `{ status, outlook, isOutdated }`. `status` is 'noPlace', 'loading', 'unavailable' or 'ready', and
 * `outlook` is the result of createOutlook while it is 'ready'.
 */
export default function useForecast() {
    const { weather, network } = useServices();
    const coordinates = useCoordinates();
    const time = useClockStore(({ now }) => now - (now % OUTLOOK_INTERVAL_MS));
    const storedResult = selectForecast(useForecastCache(), coordinates);
    const { data, isPlaceholderData } = useQuery(
        {
            queryKey: ['forecast', coordinates],
            queryFn: () => refreshForecast(weather, coordinates),
            enabled: coordinates !== null,
            placeholderData: storedResult,
            refetchInterval: CHECK_INTERVAL_MS,
        },
        queryClient,
    );

    useEffect(() => network.onReconnect(retryForecast), [network]);

    const { forecast, isOutdated } = data ?? storedResult;
    const outlook = forecast && createOutlook(forecast, time);
    if (outlook) {
        return { status: 'ready', outlook, isOutdated };
    }
    if (!coordinates) {
        return { status: 'noPlace' };
    }
    return { status: isPlaceholderData ? 'loading' : 'unavailable' };
}
