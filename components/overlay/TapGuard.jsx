import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Absorbs taps just after an overlay appears. The second half of a double tap, or a tap that was aimed at the screen
 * beneath a ring or an alert, would otherwise press whichever action is now under the finger.
 */
export default function TapGuard({ children }) {
    const [isGuarding, setIsGuarding] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <>
            {children}
            {isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </>
    );
}
