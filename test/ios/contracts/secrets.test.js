import { createSecretsStandIn } from '../../../dev/standIns/createSecretsStandIn';
import { getPasswordRef } from '../../../services/camera/cameraPasswords';
import { createId } from '../../../utils/createId';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, installNativeKeychain } from '../../support/nativeKeychain';

jest.mock('idb-keyval', () => require('../../support/inMemoryKeyval'));

// The library looks up its native module on import.
const keychain = installNativeKeychain();
const { createSecrets } = require('../../../services/platform/createSecrets');

beforeEach(() => keychain.clear());

describe.each([
    ['the adapter', createSecrets],
    ['the stand-in', createSecretsStandIn],
])('secrets: %s', (_, createService) => {
    let secrets;

    beforeEach(() => {
        secrets = createService();
    });

    test("a value is read back under a camera's key", async () => {
        const key = getPasswordRef(createId());
        await secrets.setSecret(key, 'pä@ss word');
        expect(await secrets.getSecret(key)).toBe('pä@ss word');
    });

    test('a deleted key reads as null', async () => {
        await secrets.setSecret('pin', '1234');
        await secrets.deleteSecret('pin');
        expect(await secrets.getSecret('pin')).toBeNull();
    });

    test('deleting a missing key succeeds', async () => {
        await expect(secrets.deleteSecret('pin')).resolves.toBeUndefined();
    });

    test.each(['', 'camera/porch', 'camera:porch', null])('the key %j is refused', async (key) => {
        await expect(secrets.getSecret(key)).rejects.toThrow(/Invalid.*key/);
    });

    test('a value that is not a string is refused', async () => {
        await expect(secrets.setSecret('pin', 1234)).rejects.toThrow(/Invalid.*value/);
    });
});

test('a secret is stored for this device only', async () => {
    await createSecrets().setSecret('pin', '1234');
    expect(keychain.get('pin').options).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});
