import { StyleSheet, View } from 'react-native';

import useTheme from '../../../hooks/useTheme';
import { useServices } from '../../../services/ServicesContext';

/** The picture of an RTSP camera or a home camera. It fills its parent. */
export default function CameraPicture({ source, feed, contentFit, onAspectRatioChange }) {
    const { cameraStream, home } = useServices();
    const { VideoView } = cameraStream;
    const { CameraView } = home;

    return (
        <View style={[styles.background, { backgroundColor: useTheme().mediaBackground }]}>
            {feed.decoder && <VideoView decoder={feed.decoder} contentFit={contentFit} style={styles.picture} />}
            {source.device && (
                <CameraView
                    cameraId={source.device.id}
                    mode={feed.status === 'live' ? 'live' : 'snapshot'}
                    contentFit={contentFit}
                    onAspectRatioChange={onAspectRatioChange}
                    style={styles.picture}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    picture: { flex: 1 },
});
