import { Pressable, StyleSheet, View } from 'react-native';

import useTheme from '../../hooks/useTheme';
import Blur from './Blur';

/**
 * Covers what is behind an overlay. Assistive technology skips it and uses the overlay's own close button.
 * `blur` is an element, or false, to use instead of a blur of the whole screen.
 */
export default function Backdrop({ blur, onPress }) {
    const theme = useTheme();

    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            {blur ?? <Blur style={StyleSheet.absoluteFill} />}
            <Pressable tabIndex={-1} onPress={onPress} style={[styles.cover, { backgroundColor: theme.backdrop }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { flex: 1 },
});
