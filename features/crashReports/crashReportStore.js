import { z } from 'zod';

import { createPersistedStore } from '../../stores/createPersistedStore';

/** The owner's consent on this device. It is not part of a backup. */
export const useCrashReportStore = createPersistedStore({
    key: 'sconce.crashReports',
    schema: z.object({ isEnabled: z.boolean() }),
    initialState: { isEnabled: false },
});

export function setCrashReportsEnabled(isEnabled) {
    useCrashReportStore.setState({ isEnabled });
}
