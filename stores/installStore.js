import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

/** State of this installation. It is not part of a backup. */
export const useInstallStore = createPersistedStore({
    key: 'sconce.install',
    schema: z.object({ isFirstRunDone: z.boolean(), hasRequestedLocalNetwork: z.boolean().default(false) }),
    initialState: { isFirstRunDone: false, hasRequestedLocalNetwork: false },
});
