import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '../../../stores/createPersistedStore';

/**
 * The slot that this installation writes to. A reinstall loses it, and so starts a new slot. `deviceId` detects an
 * installation that the system copied to another device.
 */
export const useOwnSlotStore = createPersistedStore({
    key: 'sconce.cloudSlot',
    schema: z.object({ slotId: z.string().nullable(), deviceId: z.string().nullable() }),
    initialState: { slotId: null, deviceId: null },
});

/** `writeCount` grows with each backup written. `missingImageCount` counts images that are awaited from the cloud. */
export const useCloudStatusStore = create(() => ({ writeCount: 0, hasFailed: false, missingImageCount: 0 }));
