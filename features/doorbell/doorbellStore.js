import { create } from 'zustand';

/** The ring being shown. `ringCount` counts the rings of `deviceId` since the overlay opened. */
export const useDoorbellStore = create(() => ({ deviceId: null, rangAt: 0, ringCount: 0 }));
