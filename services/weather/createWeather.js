import { parseForecast } from './parseForecast';

const DEFAULT_BASE_URL = 'https://api.met.no/weatherapi';
const REQUEST_TIMEOUT_MS = 20_000;
/** The provider answers 429 to throttle a client and 403 to block one. */
const THROTTLING_STATUS_CODES = [403, 429];

/** Measures against the response's own Date header, so a wrong device clock has no effect. 0 if `httpDate` is invalid. */
function getDelayUntil(httpDate, headers) {
    const responseTime = Date.parse(headers.get('Date')) || Date.now();
    return Date.parse(httpDate) - responseTime || 0;
}

function getRetryDelay(headers) {
    const retryAfter = headers.get('Retry-After');
    return /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : getDelayUntil(retryAfter, headers);
}

async function readResponse(response) {
    const { status, headers } = response;
    if (THROTTLING_STATUS_CODES.includes(status)) {
        return { status: 'throttled', minDelayMs: getRetryDelay(headers) };
    }
    const minDelayMs = getDelayUntil(headers.get('Expires'), headers);
    if (status === 304) {
        return { status: 'notModified', minDelayMs };
    }
    if (!response.ok) {
        throw new Error(`The forecast request failed with HTTP status ${status}`);
    }
    const steps = parseForecast(await response.json());
    return { status: 'modified', minDelayMs, steps, lastModified: headers.get('Last-Modified') };
}

/** The client of MET Norway's forecast. `contact` is the publisher's address, which the provider's terms require. */
export function createWeather({ fetch, baseUrl, contact, appVersion }) {
    const endpoint = `${(baseUrl || DEFAULT_BASE_URL).replace(/\/$/, '')}/locationforecast/2.0/complete`;
    const userAgent = [`Sconce/${appVersion}`, contact].filter(Boolean).join(' ');

    return {
        /**
         * Resolves to `{ status, minDelayMs }`, where `status` is 'notModified', 'throttled' or 'modified' (which adds
         * `steps` and `lastModified`), and `minDelayMs` is how long the provider asks to wait. Rejects on any other reply.
         */
        async fetchForecast({ latitude, longitude }, lastModified) {
            const controller = new AbortController();
            const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
            try {
                const response = await fetch(`${endpoint}?lat=${latitude.toFixed(2)}&lon=${longitude.toFixed(2)}`, {
                    headers: { 'User-Agent': userAgent, ...(lastModified && { 'If-Modified-Since': lastModified }) },
                    credentials: 'omit',
                    signal: controller.signal,
                });
                return await readResponse(response);
            } finally {
                clearTimeout(timer);
            }
        },
    };
}
