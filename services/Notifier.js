/**
 * The Notifier interface: a source of doorbell rings besides HomeSystem. It is optional, as `services.notifier`.
 *
 * @typedef {object} Notifier
 * @property {(listener: (ring: { deviceId?: string }) => void) => () => void} onRing Calls `listener` for each ring,
 *     which wakes the panel and opens the doorbell. `deviceId` names the home's doorbell whose camera is shown.
 *     Returns an unsubscribe function.
 */
