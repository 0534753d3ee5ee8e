import { create } from 'zustand';

/** Whether the tiles of home cameras show live video rather than snapshots. */
export const useLiveCamerasStore = create(() => ({ isLive: false }));
