import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Absorbs the second half of a double tap on a tile, which would press whatever action slid in under the finger. */
export default function DoubleTapGuard({ children }) {
    const [isGuarding, setIsGuarding] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <>
            {children}
            {isGuarding && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </>
    );
}
