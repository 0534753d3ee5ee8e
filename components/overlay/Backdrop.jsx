import { BlurView } from 'expo-blur';
import { Pressable, StyleSheet } from 'react-native';

import useTheme from '../../hooks/useTheme';

/** Covers what is behind an overlay. Assistive technology skips it and uses the overlay's own close button. */
export default function Backdrop({ onPress }) {
    const theme = useTheme();

    return (
        <BlurView aria-hidden intensity={20} tint="dark" style={StyleSheet.absoluteFill}>
            <Pressable tabIndex={-1} onPress={onPress} style={[styles.cover, { backgroundColor: theme.backdrop }]} />
        </BlurView>
    );
}

const styles = StyleSheet.create({
    cover: { flex: 1 },
});
