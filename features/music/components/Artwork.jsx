import clamp from 'lodash/clamp';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import definition from '../definition';

/** A square cover, or `icon` where there is no `artworkId`. */
export default function Artwork({ artworkId, icon, size, isBusy, style }) {
    const theme = useTheme();
    const { ArtworkView } = useServices().music;
    const shape = { width: size, height: size, borderRadius: clamp(size * 0.1, 9, 14), backgroundColor: theme.fill };

    return (
        <View aria-hidden style={[styles.artwork, shape, style]}>
            {artworkId ? (
                <ArtworkView artworkId={artworkId} style={StyleSheet.absoluteFill} />
            ) : (
                <Icon name={icon || definition.icon} size={Math.round(size * 0.45)} color={theme.textSecondary} />
            )}
            {isBusy && (
                <ActivityIndicator
                    color={theme.mediaText}
                    style={[StyleSheet.absoluteFill, { backgroundColor: theme.mediaScrim }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
