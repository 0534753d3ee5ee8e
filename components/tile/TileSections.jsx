import { StyleSheet, View } from 'react-native';

import useRegion from '../../hooks/useRegion';

/** Fills a TileFrame with one section for each of `frames`, drawn by `renderers[name]({ width, height })`. */
export default function TileSections({ frames, renderers }) {
    // Sections memoize their formatted text, so a change such as 12 to 24 hours has to mount them again.
    const regionKey = JSON.stringify(useRegion());

    return (
        <View key={regionKey} style={styles.sections}>
            {Object.entries(frames).map(([name, frame]) => (
                <View key={name} style={[styles.section, frame]}>
                    {renderers[name]({ width: frame.width, height: frame.height })}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    sections: { flex: 1, pointerEvents: 'box-none' },
    section: { position: 'absolute', pointerEvents: 'box-none' },
});
