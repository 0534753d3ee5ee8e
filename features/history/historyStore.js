import { z } from 'zod';

import { createPersistedStore } from '../../stores/createPersistedStore';
import { HISTORY_STORAGE_KEY, INTERVALS_PER_DAY } from './utils/series';

const seriesSchema = z.object({ lastIndex: z.int(), values: z.array(z.number().nullable()).max(INTERVALS_PER_DAY) });

/** Past readings by series key, as the devices reported them. They are not part of a backup. */
export const useHistoryStore = createPersistedStore({
    key: HISTORY_STORAGE_KEY,
    schema: z.object({ series: z.record(z.string(), seriesSchema) }),
    initialState: { series: {} },
});
