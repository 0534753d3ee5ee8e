import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenHeader from '../../../components/screen/ScreenHeader';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { openTimelapseSheet } from '../../timelapse/openTimelapseSheet';
import { useIsRecording } from '../../timelapse/timelapseStore';
import useCameraCall from '../hooks/useCameraCall';
import useIsLayerShown from '../hooks/useIsLayerShown';
import CallButton from './CallButton';
import CallControls from './CallControls';
import CameraStage from './CameraStage';
import FeedBadge from './FeedBadge';

export default function CameraViewer({ source }) {
    const theme = useTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const call = useCameraCall(source, useIsLayerShown('sheet') && isFocused);
    const isRecording = useIsRecording(source.camera?.id);
    const screenStyle = {
        backgroundColor: theme.mediaBackground,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
    };

    return (
        <View style={[styles.screen, screenStyle]}>
            <ScreenHeader title={source.name} action={<FeedBadge feed={call.feed} size={15} />} />
            <CameraStage source={source} call={call} />
            <CallControls call={call}>
                {source.camera && (
                    <CallButton
                        icon={isRecording ? 'record-circle-outline' : 'timelapse'}
                        label={getText(isRecording ? 'timelapse.recording' : 'timelapse.title')}
                        color={isRecording ? theme.tones.red : undefined}
                        onPress={() => openTimelapseSheet(source.camera)}
                    />
                )}
            </CallControls>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
