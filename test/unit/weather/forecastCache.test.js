/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { clearFailureDelay, refreshForecast, useForecastCache } from '../../../features/weather/forecastCache';
import { createOutlook } from '../../../features/weather/utils/outlook';
import { createWeather } from '../../../services/weather/createWeather';
import { saveStore } from '../../../stores/createPersistedStore';
import { createHourlyBody } from '../../fixtures/weather/forecastBody';

const START = '2027-06-01T12:00:00Z';
const LAST_MODIFIED = 'Tue, 01 Jun 2027 11:44:31 GMT';
const COORDINATES = { latitude: 52.5200066, longitude: -13.4 };
const OTHER_COORDINATES = { latitude: 10, longitude: 10 };

const fetchMock = jest.fn();
const weather = createWeather({
    fetch: fetchMock,
    baseUrl: 'http://localhost/api/',
    contact: 'example.org',
    appVersion: '1.2.3',
});

const refreshCache = (coordinates = COORDINATES) => refreshForecast(weather, coordinates);
const setElapsedTime = (elapsedMs) => jest.setSystemTime(Date.parse(START) + elapsedMs);
const respondWith = (body, options) => fetchMock.mockImplementation(async () => new Response(body, options));

function respondWithForecast({ startTime = START, temperatures = [20, 25, 22, 18], headers } = {}) {
    respondWith(JSON.stringify(createHourlyBody(startTime, temperatures)), {
        headers: { 'Last-Modified': LAST_MODIFIED, ...headers },
    });
}

/** Refreshes once a minute for `minuteCount` minutes, and returns the minutes in which a request was sent. */
async function listRequestMinutes(minuteCount) {
    const minutes = [];
    for (let minute = 0; minute <= minuteCount; minute += 1) {
        setElapsedTime(minute * MINUTE_MS);
        await refreshCache();
        if (fetchMock.mock.calls.length > minutes.length) {
            minutes.push(minute);
        }
    }
    return minutes;
}

beforeEach(() => {
    globalThis.setTimeZone('UTC');
    jest.useFakeTimers({ now: Date.parse(START), doNotFake: ['nextTick', 'queueMicrotask'] });
    useForecastCache.setState(useForecastCache.getInitialState());
    fetchMock.mockReset();
    respondWithForecast();
});

test('a request has rounded coordinates, the name of the app and no identifier', async () => {
    await refreshCache();
    expect(fetchMock).toHaveBeenCalledWith('http://localhost/api/locationforecast/2.0/complete?lat=52.52&lon=-13.40', {
        headers: { 'User-Agent': 'Sconce/1.2.3 example.org' },
        credentials: 'omit',
        signal: expect.anything(),
    });
});

test('the cached forecast can be stored', async () => {
    await refreshCache();
    expect(await saveStore(useForecastCache)).toBe(true);
});

test('simultaneous refreshes send one request', async () => {
    await Promise.all([refreshCache(), refreshCache()]);
    expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('waits for Expires, even when the clock of the device is wrong', async () => {
    respondWithForecast({
        headers: { Date: 'Mon, 20 Jul 2020 11:00:00 GMT', Expires: 'Mon, 20 Jul 2020 12:30:00 GMT' },
    });
    const [, secondMinute] = await listRequestMinutes(100);
    expect(secondMinute).toBeGreaterThanOrEqual(90);
    expect(secondMinute).toBeLessThanOrEqual(95);
});

test('waits half an hour when Expires is missing', async () => {
    expect(await listRequestMinutes(29)).toEqual([0]);
});

test('a conditional request that gets 304 keeps the forecast and renews its fetch time', async () => {
    const { forecast } = await refreshCache();
    setElapsedTime(HOUR_MS);
    respondWith(null, { status: 304 });
    expect(await refreshCache()).toEqual({ forecast: { ...forecast, fetchedAt: Date.now() }, isOutdated: false });
    expect(fetchMock.mock.lastCall[1].headers['If-Modified-Since']).toBe(LAST_MODIFIED);
});

test.each([
    ['429', () => respondWith('', { status: 429 })],
    ['500', () => respondWith('', { status: 500 })],
    ['the HTML of a captive portal', () => respondWith('<!doctype html><title>Sign in</title>')],
    ['JSON of another shape', () => respondWith('{"login":true}')],
    ['an empty time series', () => respondWithForecast({ temperatures: [] })],
    ['a network error', () => fetchMock.mockRejectedValue(new TypeError('Network request failed'))],
])('%s leaves the cached forecast as it was', async (_, arrangeFailure) => {
    const { forecast } = await refreshCache();
    setElapsedTime(HOUR_MS);
    arrangeFailure();
    expect(await refreshCache()).toEqual({ forecast, isOutdated: true });
});

test('a request that hangs is aborted after 20 seconds', async () => {
    fetchMock.mockImplementation(
        (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = refreshCache();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toEqual({ forecast: null, isOutdated: true });
});

test('the delay doubles while the provider answers 429', async () => {
    respondWith('', { status: 429 });
    const [, second, third, fourth] = await listRequestMinutes(230);
    expect([second, third - second, fourth - third].map((minutes) => Math.floor(minutes / 30))).toEqual([1, 2, 4]);
});

test('waits for Retry-After', async () => {
    respondWith('', { status: 429, headers: { 'Retry-After': '7200' } });
    expect(await listRequestMinutes(119)).toEqual([0]);
});

test('neither a retry nor a new place ends the delay after 429', async () => {
    respondWith('', { status: 429 });
    await refreshCache();
    clearFailureDelay();
    await refreshCache(OTHER_COORDINATES);
    expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('a retry ends the delay after a network error', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    await refreshCache();
    clearFailureDelay();
    expect((await refreshCache()).isOutdated).toBe(false);
});

test('the forecast of another place is not shown', async () => {
    await refreshCache();
    respondWith('', { status: 500 });
    expect((await refreshCache(OTHER_COORDINATES)).forecast).toBeNull();
});

test('a clock that is set back does not stop refreshes', async () => {
    await refreshCache();
    setElapsedTime(-100 * HOUR_MS);
    await refreshCache();
    expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('the high of today does not shrink by evening', async () => {
    await refreshCache();
    setElapsedTime(8 * HOUR_MS);
    respondWithForecast({ startTime: '2027-06-01T20:00:00Z', temperatures: [15, 14] });
    const { forecast } = await refreshCache();
    expect(createOutlook(forecast, Date.now()).days[0]).toMatchObject({ high: 25, low: 14 });
});
