import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';
import { getContrastingColor } from '../../../utils/color';
import { getText } from '../../../utils/i18n';

const MAX_BUTTON_COUNT = 4;
const MIN_GAP = 2;

/** Play or pause and then, as `width` allows, next, previous and the AirPlay button. */
export default function PlayerControls({ player, color, width, height }) {
    const theme = useTheme();
    const { OutputPickerView } = useServices().music;
    const { track, isPlaying, sendCommand } = player;
    const buttonCount = Math.min(Math.floor((width + MIN_GAP) / (MIN_TARGET_SIZE + MIN_GAP)), MAX_BUTTON_COUNT);
    const size = Math.floor(Math.max(Math.min(height * 0.8, width * 0.2), MIN_TARGET_SIZE));
    const playSize = Math.floor(clamp(width - (buttonCount - 1) * (size + 6), size, Math.min(height, size * 1.3)));
    const fillColor = color ?? theme.accent;

    const renderButton = (command, icon, props) => (
        <IconButton
            icon={icon}
            label={getText(`music.commands.${command}`)}
            size={size}
            isDisabled={!track && !isPlaying}
            onPress={() => sendCommand(command)}
            {...props}
        />
    );

    return (
        <View style={[styles.controls, { width, height }, buttonCount === 1 && styles.single]}>
            {buttonCount >= 3 && renderButton('skipToPrevious', 'skip-previous')}
            {renderButton(isPlaying ? 'pause' : 'play', isPlaying ? 'pause' : 'play', {
                size: playSize,
                color: getContrastingColor(fillColor),
                backgroundColor: fillColor,
            })}
            {buttonCount >= 2 && renderButton('skipToNext', 'skip-next')}
            {buttonCount === MAX_BUTTON_COUNT && (
                // The native button is outside the responder system, so this view keeps its touch from the tile.
                <View
                    onStartShouldSetResponder={() => true}
                    style={{ borderRadius: size / 2, backgroundColor: theme.fill }}
                >
                    <OutputPickerView
                        iconColor={theme.text}
                        activeIconColor={theme.accentText}
                        style={{ width: size, height: size }}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: {
        maxWidth: 350,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        pointerEvents: 'box-none',
    },
    single: { justifyContent: 'flex-end' },
});
