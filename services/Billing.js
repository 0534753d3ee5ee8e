/**
 * The Billing interface. The publisher supplies a store adapter as `services.billing`; without one the app never
 * grants Premium and the Paywall says that purchases are not available.
 *
 * @typedef {{ premium: boolean, expiresAt: string | null, inTrial: boolean }} Entitlement
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ price: string, hasTrial: boolean }>} getOffer The localised yearly price, and whether
 *     this account can still have the one-week trial.
 * @property {() => Promise<Entitlement>} purchase Rejects with an error whose `code` is PURCHASE_CANCELLED if the
 *     owner cancels.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} entitlement
 */

export const PURCHASE_CANCELLED = 'ERR_PURCHASE_CANCELLED';
