import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { createLocationStandIn } from '../../../dev/standIns/createLocationStandIn';
import { createLocation } from '../../../services/platform/createLocation';

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getCurrentPositionAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));

function createAdapter(failure) {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: failure !== 'denied' });
    getCurrentPositionAsync.mockImplementation(async () => {
        if (failure === 'unavailable') {
            throw new Error('Cannot obtain current location');
        }
        return { coords: { latitude: 47.37, longitude: 8.54, altitude: 408, accuracy: 3000 }, timestamp: 0 };
    });
    return createLocation();
}

const createStandIn = (failure) => createLocationStandIn({ query: new Map([['location', failure]]) });

describe.each([
    ['the expo-location adapter', createAdapter],
    ['the stand-in', createStandIn],
])('%s', (_, createService) => {
    test('resolves to the coordinates only', async () => {
        expect(await createService().requestCoordinates()).toEqual({
            latitude: expect.any(Number),
            longitude: expect.any(Number),
        });
    });

    test('resolves to null when access is denied', async () => {
        expect(await createService('denied').requestCoordinates()).toBeNull();
    });

    test('rejects when there is no position', async () => {
        await expect(createService('unavailable').requestCoordinates()).rejects.toThrow();
    });
});

test('the adapter asks for the lowest accuracy', async () => {
    await createAdapter().requestCoordinates();
    expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: Accuracy.Lowest });
});
