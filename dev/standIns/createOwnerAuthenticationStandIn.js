/** `?owner=rejected` fails the authentication, and `?owner=unavailable` is a device without a passcode. */
export function createOwnerAuthenticationStandIn({ query }) {
    return { authenticateOwner: async () => query.get('owner') ?? 'authenticated' };
}
