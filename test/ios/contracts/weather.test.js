import { createWeatherStandIn } from '../../../dev/standIns/createWeatherStandIn';

const COORDINATES = { latitude: -33.9, longitude: 151.2 };

/** The stand-in is the release client over a `fetch` in memory, so these tests run both. */
const createService = (failure) => createWeatherStandIn({ query: new Map([['weather', failure]]) });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-06-01T12:20:00Z')));
afterEach(() => jest.restoreAllMocks());

test('a forecast has consecutive steps from the current hour', async () => {
    const { steps } = await createService().fetchForecast(COORDINATES);
    expect(steps.map((step) => step.time)).toEqual([
        Date.parse('2027-06-01T12:00:00Z'),
        ...steps.slice(0, -1).map((step) => step.endTime),
    ]);
});

test('an unchanged forecast is not sent again', async () => {
    const weather = createService();
    const { lastModified } = await weather.fetchForecast(COORDINATES);
    expect(await weather.fetchForecast(COORDINATES, lastModified)).toEqual({
        status: 'notModified',
        minDelayMs: 1_800_000,
    });
});

test.each(['offline', 'portal'])('the failure %s rejects', async (failure) => {
    await expect(createService(failure).fetchForecast(COORDINATES)).rejects.toThrow();
});
