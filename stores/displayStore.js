import { create } from 'zustand';

// SCAFFOLD
export const useDisplayStore = create(() => ({ isDimmed: false }));
export const wakePanel = () => useDisplayStore.setState({ isDimmed: false });
export const dimPanel = () => useDisplayStore.setState({ isDimmed: true });
export const holdPanelAwake = () => () => {};
