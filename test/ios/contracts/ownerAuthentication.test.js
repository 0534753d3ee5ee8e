import { authenticateAsync } from 'expo-local-authentication';

import { createOwnerAuthenticationStandIn } from '../../../dev/standIns/createOwnerAuthenticationStandIn';
import { createOwnerAuthentication } from '../../../services/platform/createOwnerAuthentication';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

function createMockedAdapter({ nativeResult }) {
    authenticateAsync.mockResolvedValue(nativeResult);
    return createOwnerAuthentication();
}

describe.each([
    ['the adapter', createMockedAdapter],
    ['the stand-in', ({ query }) => createOwnerAuthenticationStandIn({ query: new URLSearchParams(query) })],
])('ownerAuthentication: %s', (_, createService) => {
    test.each([
        { expected: 'authenticated', nativeResult: { success: true }, query: '' },
        { expected: 'rejected', nativeResult: { success: false, error: 'user_cancel' }, query: 'owner=rejected' },
        {
            expected: 'unavailable',
            nativeResult: { success: false, error: 'passcode_not_set' },
            query: 'owner=unavailable',
        },
    ])('resolves to $expected', async (scenario) => {
        expect(await createService(scenario).authenticateOwner('Reset the PIN')).toBe(scenario.expected);
    });
});
