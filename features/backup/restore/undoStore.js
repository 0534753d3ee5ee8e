import dayjs from 'dayjs';
import { z } from 'zod';

import { CONFIG_FORMAT_VERSION, createConfigSchema } from '../../../stores/configSchema';
import { createPersistedStore } from '../../../stores/createPersistedStore';
import { tileDefinitions } from '../../tileDefinitions';

export const MAX_SNAPSHOT_COUNT = 3;
const SNAPSHOT_LIFETIME_DAYS = 7;

const snapshotSchema = z.object({
    replacedAt: z.iso.datetime(),
    config: z.lazy(() => createConfigSchema(tileDefinitions)),
});

/** The configurations that the latest restores replaced, oldest first. */
export const useUndoStore = createPersistedStore({
    key: 'sconce.restoreUndo',
    version: CONFIG_FORMAT_VERSION,
    schema: z.object({ snapshots: z.array(snapshotSchema) }),
    initialState: { snapshots: [] },
});

export function deleteExpiredSnapshots() {
    const { snapshots } = useUndoStore.getState();
    const isCurrent = ({ replacedAt }) => dayjs().diff(replacedAt, 'day') < SNAPSHOT_LIFETIME_DAYS;
    if (!snapshots.every(isCurrent)) {
        useUndoStore.setState({ snapshots: snapshots.filter(isCurrent) });
    }
}
