const COORDINATES = { latitude: 47.376888, longitude: 8.541694 };

/** `?location=denied` refuses access, and `?location=unavailable` finds no position. */
export function createLocationStandIn({ query }) {
    return {
        async requestCoordinates() {
            if (query.get('location') === 'unavailable') {
                throw new Error('The location stand-in is set to find no position');
            }
            return query.get('location') === 'denied' ? null : COORDINATES;
        },
    };
}
