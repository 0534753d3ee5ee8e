import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import random from 'lodash/random';
import pLimit from 'p-limit';
import { z } from 'zod';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createPersistedStore, waitForStores } from '../../stores/createPersistedStore';

const MAX_DELAY_MS = DAY_MS;
/** Longer than the 25 hours of the day on which daylight saving time ends. */
const HISTORY_MS = 26 * HOUR_MS;
/** The delay after each outcome starts at `minMs` and doubles up to `maxMs` while that outcome repeats. */
const DELAYS = {
    succeeded: { minMs: 30 * MINUTE_MS, maxMs: 30 * MINUTE_MS },
    failed: { minMs: MINUTE_MS, maxMs: 15 * MINUTE_MS },
    throttled: { minMs: 30 * MINUTE_MS, maxMs: 8 * HOUR_MS },
};
const MAX_JITTER_RATIO = 0.15;

const coordinatesSchema = z.object({ latitude: z.number(), longitude: z.number() });

const stepSchema = z.object({
    time: z.number(),
    endTime: z.number(),
    temperature: z.number(),
    humidity: z.number().nullable(),
    windSpeed: z.number().nullable(),
    symbolCode: z.string().nullable(),
    precipitation: z.number().nullable(),
    minTemperature: z.number().nullable(),
    maxTemperature: z.number().nullable(),
});

const forecastSchema = z.object({
    coordinates: coordinatesSchema,
    steps: z.array(stepSchema).min(1),
    fetchedAt: z.number(),
    lastModified: z.string().nullable(),
});

const requestSchema = z.object({
    coordinates: coordinatesSchema,
    time: z.number(),
    outcome: z.enum(Object.keys(DELAYS)),
    repeatCount: z.int(),
    delayMs: z.number(),
});

/** The last good forecast, and the last request, which is stored so that a restart keeps the provider's limits. */
export const useForecastCache = createPersistedStore({
    key: 'sconce.weather',
    schema: z.object({ forecast: forecastSchema.nullable(), lastRequest: requestSchema.nullable() }),
    initialState: { forecast: null, lastRequest: null },
});

const enqueueRefresh = pLimit(1);

/** Returns `{ forecast, isOutdated }` from the cache's `state`. `forecast` is null unless it is for `coordinates`. */
export function selectForecast({ forecast, lastRequest }, coordinates) {
    return {
        forecast: isEqual(forecast?.coordinates, coordinates) ? forecast : null,
        isOutdated: lastRequest?.outcome !== 'succeeded',
    };
}

function isRequestDue(lastRequest, coordinates) {
    if (!lastRequest) {
        return true;
    }
    const elapsedMs = Date.now() - lastRequest.time;
    const isForNewPlace = lastRequest.outcome !== 'throttled' && !isEqual(lastRequest.coordinates, coordinates);
    // A negative elapsed time means that the device's clock was set back.
    return isForNewPlace || elapsedMs < 0 || elapsedMs >= lastRequest.delayMs;
}

function createRequestRecord(coordinates, outcome, minDelayMs = 0) {
    const { lastRequest } = useForecastCache.getState();
    const repeatCount = lastRequest?.outcome === outcome ? lastRequest.repeatCount + 1 : 0;
    const { minMs, maxMs } = DELAYS[outcome];
    const delayMs = clamp(minDelayMs, Math.min(minMs * 2 ** repeatCount, maxMs), MAX_DELAY_MS);
    const jitterMs = random(Math.round(minMs * MAX_JITTER_RATIO));
    return { coordinates, time: Date.now(), outcome, repeatCount, delayMs: delayMs + jitterMs };
}

/** A response starts at the current hour. Keeping the hours before it stops today's high from falling by evening. */
function prependHistory(steps, previousSteps = []) {
    const startTime = steps[0].time;
    const history = previousSteps.filter((step) => step.endTime <= startTime && step.time >= startTime - HISTORY_MS);
    return [...history, ...steps];
}

async function requestCacheUpdate(weather, coordinates) {
    const { forecast } = selectForecast(useForecastCache.getState(), coordinates);
    let result;
    try {
        result = await weather.fetchForecast(coordinates, forecast?.lastModified);
    } catch {
        // Being offline or behind a captive portal is an ordinary state, which the tile shows.
        return { lastRequest: createRequestRecord(coordinates, 'failed') };
    }
    if (result.status === 'throttled') {
        return { lastRequest: createRequestRecord(coordinates, 'throttled', result.minDelayMs) };
    }
    const lastRequest = createRequestRecord(coordinates, 'succeeded', result.minDelayMs);
    const fetchedAt = lastRequest.time;
    if (result.status === 'notModified') {
        return { lastRequest, forecast: forecast && { ...forecast, fetchedAt } };
    }
    const steps = prependHistory(result.steps, forecast?.steps);
    return { lastRequest, forecast: { coordinates, steps, fetchedAt, lastModified: result.lastModified } };
}

/** Requests the forecast if the provider's limits allow it now, and resolves to the result of selectForecast. */
export function refreshForecast(weather, coordinates) {
    return enqueueRefresh(async () => {
        await waitForStores();
        if (isRequestDue(useForecastCache.getState().lastRequest, coordinates)) {
            useForecastCache.setState(await requestCacheUpdate(weather, coordinates));
        }
        return selectForecast(useForecastCache.getState(), coordinates);
    });
}

/** Ends the delay that follows a failed request. A delay that the provider asked for stays. */
export function clearFailureDelay() {
    const { lastRequest } = useForecastCache.getState();
    if (lastRequest?.outcome === 'failed') {
        useForecastCache.setState({ lastRequest: { ...lastRequest, delayMs: 0 } });
    }
}
