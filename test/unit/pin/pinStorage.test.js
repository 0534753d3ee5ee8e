import {
    PIN_KEYCHAIN_KEY,
    readPinStatus,
    removePin,
    savePin,
    startPin,
    verifyPin,
} from '../../../features/pin/pinStorage';
import { getLockoutMs } from '../../../features/pin/utils/pinRules';
import { createMemorySecrets } from '../../support/createMemorySecrets';

const PIN = '048261';
const WRONG_PIN = '111111';

let secrets;

async function enterWrongPins(count) {
    await Promise.all(Array.from({ length: count }, () => verifyPin(WRONG_PIN)));
}

beforeEach(async () => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
    secrets = createMemorySecrets();
    startPin({ secrets });
    await savePin(PIN);
});

afterEach(() => jest.useRealTimers());

test.each([
    [PIN, true],
    [WRONG_PIN, false],
    ['48261', false],
    ['', false],
])('verifying "%s" gives %s', async (pin, isAccepted) => {
    expect(await verifyPin(pin)).toMatchObject({ isAccepted });
});

test('a record in the first released format is accepted', async () => {
    const hash = '73343173dc52b731e69f30e45190cd84d58ddc23a53d9790c69bab44006c7b1a';
    secrets.values.set(
        PIN_KEYCHAIN_KEY,
        `{"salt":"s1","hash":"${hash}","digitCount":4,"failureCount":0,"lockedUntil":0}`,
    );

    expect(await verifyPin('2468')).toMatchObject({ isAccepted: true });
});

test('a removed PIN has no status', async () => {
    await removePin();

    expect(await readPinStatus()).toBeNull();
});

test.each([
    [4, 0],
    [5, 30_000],
    [6, 60_000],
    [10, 900_000],
    [5000, 900_000],
])('%i wrong guesses cause a lockout of %i ms', (failureCount, expectedMs) => {
    expect(getLockoutMs(failureCount)).toBe(expectedMs);
});

test('the right PIN is rejected until the lockout ends', async () => {
    await enterWrongPins(5);
    jest.advanceTimersByTime(29_999);
    expect(await verifyPin(PIN)).toMatchObject({ isAccepted: false });

    jest.advanceTimersByTime(1);
    expect(await verifyPin(PIN)).toMatchObject({ isAccepted: true });
});

test('the right PIN resets the failure count', async () => {
    await enterWrongPins(4);
    await verifyPin(PIN);
    await enterWrongPins(4);

    expect(await readPinStatus()).toEqual({ digitCount: 6, lockedUntil: 0 });
});

test('setting the clock back does not lengthen a lockout', async () => {
    await enterWrongPins(5);
    jest.setSystemTime(Date.UTC(2020, 0, 1));

    expect((await readPinStatus()).lockedUntil).toBe(Date.now() + 30_000);
});

test.each([
    ['getSecret', PIN],
    ['setSecret', PIN],
    ['setSecret', WRONG_PIN],
])('a failing %s gives no verdict on "%s"', async (methodName, pin) => {
    jest.spyOn(secrets, methodName).mockRejectedValue(new Error('Keychain unavailable'));

    await expect(verifyPin(pin)).rejects.toThrow('Keychain unavailable');
});

test.each(['', 'null', '{}', '{"salt":'])('the corrupt record "%s" is an error and not an unset PIN', async (json) => {
    secrets.values.set(PIN_KEYCHAIN_KEY, json);

    await expect(readPinStatus()).rejects.toThrow();
});
