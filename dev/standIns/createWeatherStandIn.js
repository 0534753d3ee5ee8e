import { HOUR_MS } from '../../constants/time';
import { version } from '../../package.json';
import { createWeather } from '../../services/weather/createWeather';
import { generateForecast } from './weather/generateForecast';

const EXPIRY_MS = 30 * 60_000;

const formatHttpDate = (time) => new Date(time).toUTCString();

function createForecastResponse(url, requestHeaders) {
    const now = Date.now();
    const headers = {
        Date: formatHttpDate(now),
        Expires: formatHttpDate(now + EXPIRY_MS),
        'Last-Modified': formatHttpDate(now - (now % HOUR_MS)),
    };
    if (requestHeaders['If-Modified-Since'] === headers['Last-Modified']) {
        return new Response(null, { status: 304, headers });
    }
    const { searchParams } = new URL(url);
    const coordinates = { latitude: Number(searchParams.get('lat')), longitude: Number(searchParams.get('lon')) };
    return new Response(JSON.stringify(generateForecast(coordinates, now)), { headers });
}

/**
 * The release weather client over a `fetch` that answers in memory. `?weather=offline|throttled|portal` selects a
 * failure, and a browser that is offline fails too.
 */
export function createWeatherStandIn({ query }) {
    let failure = query.get('weather');
    const requests = [];

    async function fetchInMemory(url, { headers }) {
        requests.push({ url, headers });
        if (failure === 'offline' || globalThis.navigator?.onLine === false) {
            throw new TypeError('Network request failed');
        }
        if (failure === 'throttled') {
            return new Response('Too Many Requests', { status: 429 });
        }
        if (failure === 'portal') {
            return new Response('<!doctype html><title>Sign in to Wi-Fi</title>');
        }
        return createForecastResponse(url, headers);
    }

    const controls = {
        /** `nextFailure` is 'offline', 'throttled', 'portal' or null. */
        setFailure(nextFailure) {
            failure = nextFailure;
        },
        listRequests: () => requests,
    };

    return {
        ...createWeather({ fetch: fetchInMemory, baseUrl: 'http://localhost/weatherapi', appVersion: version }),
        controls,
        debugActions: [
            { label: 'Next forecast requests fail', run: () => controls.setFailure('offline') },
            { label: 'Next forecast requests work', run: () => controls.setFailure(null) },
        ],
    };
}
