/** `?deviceName=NAME` sets the name that this browser profile's backups carry. */
export function createDeviceStandIn({ query }) {
    const name = query.get('deviceName') ?? 'iPad Air';
    return { getId: async () => name, getName: () => name };
}
