import { StyleSheet, View } from 'react-native';

import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import CallButton from './CallButton';

/** The mute and talk buttons of `call`, followed by `children`. */
export default function CallControls({ call, children }) {
    const theme = useTheme();

    return (
        <View style={styles.controls}>
            {call.hasSound && (
                <CallButton
                    icon={call.isMuted ? 'volume-off' : 'volume-high'}
                    label={getText('camera.mute')}
                    color={theme.mediaText}
                    isOn={call.isMuted}
                    onPress={call.toggleMute}
                />
            )}
            {call.canTalk && (
                <CallButton
                    icon={call.isTalking ? 'microphone' : 'microphone-outline'}
                    label={getText(call.isTalking ? 'camera.talking' : 'camera.talk')}
                    color={theme.tones.green}
                    isOn={call.isTalking}
                    isDisabled={call.feed.status !== 'live'}
                    onPress={call.toggleTalk}
                />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { paddingVertical: 12, flexDirection: 'row', justifyContent: 'center' },
});
