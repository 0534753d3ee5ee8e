import { useShallow } from 'zustand/react/shallow';

import { useConfigStore } from '../../../stores/configStore';

function selectCoordinates({ settings: { weatherLat, weatherLon } }) {
    return weatherLat === null || weatherLon === null ? null : { latitude: weatherLat, longitude: weatherLon };
}

/** Returns the `{ latitude, longitude }` of the forecast, or null while they are not set. */
export default function useCoordinates() {
    return useConfigStore(useShallow(selectCoordinates));
}
