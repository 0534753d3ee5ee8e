import { useShallow } from 'zustand/react/shallow';

import { useClockStore } from '../stores/clockStore';
import { getRegion } from '../utils/format';

/** Returns getRegion(), and renders again when it changes. The region is only ever applied together with a tick. */
export default function useRegion() {
    return useClockStore(useShallow(getRegion));
}
