import pLimit from 'p-limit';
import { z } from 'zod';
import { create } from 'zustand';

import { createId } from '../../utils/createId';
import { hashText } from '../../utils/encoding';
import { getLockoutMs, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './utils/pinRules';

export const PIN_KEYCHAIN_KEY = 'sconce.pin';

const recordSchema = z.object({
    salt: z.string(),
    hash: z.string(),
    digitCount: z.int().min(MIN_PIN_LENGTH).max(MAX_PIN_LENGTH),
    failureCount: z.int().min(0),
    lockedUntil: z.number(),
});
const NO_FAILURES = { failureCount: 0, lockedUntil: 0 };

/** Whether a PIN was set at the latest keychain access. It is for display: requirePin reads the keychain. */
export const usePinStore = create(() => ({ isPinSet: false }));

// Operations run one at a time, so that concurrent guesses are each counted.
const enqueue = pLimit(1);
let keychain = null;

const hashPin = (pin, salt) => hashText(`${salt}:${pin}`);

async function writeRecord(record) {
    await keychain.setSecret(PIN_KEYCHAIN_KEY, JSON.stringify(recordSchema.parse(record)));
    usePinStore.setState({ isPinSet: true });
    return record;
}

async function readRecord() {
    const json = await keychain.getSecret(PIN_KEYCHAIN_KEY);
    usePinStore.setState({ isPinSet: json !== null });
    if (json === null) {
        return null;
    }
    const record = recordSchema.parse(JSON.parse(json));
    // A clock that was set back must not lengthen the lockout.
    const maxLockedUntil = Date.now() + getLockoutMs(record.failureCount);
    return record.lockedUntil > maxLockedUntil ? writeRecord({ ...record, lockedUntil: maxLockedUntil }) : record;
}

/** Connects this module to `secrets`. Its other functions reject on a keychain error. Returns a stop function. */
export function startPin({ secrets }) {
    keychain = secrets;
    return () => {
        keychain = null;
    };
}

/** Resolves to `{ digitCount, lockedUntil }`, or to null if no PIN is set. `lockedUntil` is in epoch milliseconds. */
export async function readPinStatus() {
    const record = await enqueue(readRecord);
    return record && { digitCount: record.digitCount, lockedUntil: record.lockedUntil };
}

export async function savePin(pin) {
    const salt = createId();
    await enqueue(() => writeRecord({ salt, hash: hashPin(pin, salt), digitCount: pin.length, ...NO_FAILURES }));
}

export async function removePin() {
    await enqueue(() => keychain.deleteSecret(PIN_KEYCHAIN_KEY));
    usePinStore.setState({ isPinSet: false });
}

/** Resolves to `{ isAccepted, lockedUntil }`. During a lockout `pin` is rejected without being compared. */
export function verifyPin(pin) {
    return enqueue(async () => {
        const record = await readRecord();
        if (Date.now() < record.lockedUntil) {
            return { isAccepted: false, lockedUntil: record.lockedUntil };
        }
        // The guess is stored as a failure first, so neither a failed write nor a restart gives an uncounted guess.
        const failureCount = record.failureCount + 1;
        const lockoutMs = getLockoutMs(failureCount);
        const lockedUntil = lockoutMs > 0 ? Date.now() + lockoutMs : 0;
        await writeRecord({ ...record, failureCount, lockedUntil });
        if (hashPin(pin, record.salt) !== record.hash) {
            return { isAccepted: false, lockedUntil };
        }
        await writeRecord({ ...record, ...NO_FAILURES });
        return { isAccepted: true, lockedUntil: 0 };
    });
}
