import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the Reduce Motion setting. Reanimated's own hook reports only its value at launch. */
export default function useReduceMotion() {
    const [isEnabled, setIsEnabled] = useState(useReducedMotion());

    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
        return () => subscription.remove();
    }, []);

    return isEnabled;
}
