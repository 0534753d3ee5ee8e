import { BlurView } from 'expo-blur';
import { Pressable, StyleSheet, View } from 'react-native';

import useTheme from '../../hooks/useTheme';

/** Covers what is behind an overlay. Assistive technology skips it and uses the overlay's own close button. */
export default function Backdrop({ isBlurred = true, onPress }) {
    const theme = useTheme();

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            {isBlurred && <BlurView intensity={20} tint={theme.scheme} style={StyleSheet.absoluteFill} />}
            <Pressable tabIndex={-1} onPress={onPress} style={[styles.cover, { backgroundColor: theme.backdrop }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { flex: 1 },
});
