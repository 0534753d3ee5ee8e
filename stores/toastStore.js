import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

export const useToastStore = create(() => ({ text: null }));

let hideTimer;

export function showToast(text) {
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => useToastStore.setState({ text: null }), TOAST_DURATION_MS);
    useToastStore.setState({ text });
    AccessibilityInfo.announceForAccessibility(text);
}
