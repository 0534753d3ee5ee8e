import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_PRESETS } from '../../constants/colors';
import useFileUri from '../../hooks/useFileUri';
import useTheme from '../../hooks/useTheme';
import { useConfigStore } from '../../stores/configStore';

/** Fills its parent with the owner's gradient or photo. */
export default function Background() {
    const theme = useTheme();
    const preset = useConfigStore((config) => config.settings.backgroundPreset);
    const photoUri = useFileUri(useConfigStore((config) => config.settings.backgroundPath));

    return (
        <LinearGradient aria-hidden colors={BACKGROUND_PRESETS[preset][theme.scheme]} style={StyleSheet.absoluteFill}>
            {photoUri ? (
                <>
                    <Image
                        aria-hidden
                        alt=""
                        source={{ uri: photoUri }}
                        contentFit="cover"
                        style={StyleSheet.absoluteFill}
                    />
                    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.photoScrim }]} />
                </>
            ) : null}
        </LinearGradient>
    );
}
