import { callStandIn } from './app';

/** Resolves to the values that the app has written to `characteristic` of any device, oldest first. */
export async function listWrittenValues(page, characteristic) {
    const writes = await callStandIn(page, 'home', 'getWrites');
    return writes.filter((write) => write.characteristic === characteristic).map((write) => write.value);
}
