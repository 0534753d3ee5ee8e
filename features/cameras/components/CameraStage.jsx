import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Notice from '../../../components/feedback/Notice';
import { MAX_CONTENT_WIDTH } from '../../../constants/metrics';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { describeFeedProblem } from '../utils/feedProblems';
import CameraPicture from './CameraPicture';
import FeedProblem from './FeedProblem';
import ZoomableView from './ZoomableView';

/** The large, zoomable picture of the full-screen view and the doorbell. `call` comes from useCameraCall. */
export default function CameraStage({ source, call }) {
    const { systemSettings } = useServices();
    const [homeAspectRatio, setHomeAspectRatio] = useState(16 / 9);
    const { feed } = call;
    const { pictureSize, unsupportedAudioCodec } = feed;
    const problem = describeFeedProblem(feed);

    if (problem) {
        return <FeedProblem problem={problem} camera={source.camera} feed={feed} />;
    }
    return (
        <>
            <ZoomableView
                label={source.name}
                aspectRatio={pictureSize ? pictureSize.width / pictureSize.height : homeAspectRatio}
            >
                <CameraPicture
                    source={source}
                    feed={feed}
                    contentFit="contain"
                    onAspectRatioChange={(event) => setHomeAspectRatio(event.nativeEvent.aspectRatio)}
                />
            </ZoomableView>
            <View style={styles.notices}>
                {call.isMicrophoneDenied && (
                    <Notice
                        severity="warning"
                        message={getText('camera.microphoneDenied')}
                        actionLabel={getText('common.openSettings')}
                        onAction={systemSettings.openAppSettings}
                    />
                )}
                {feed.hasAudioFailed && <Notice severity="error" message={getText('camera.audioFailed')} />}
                {unsupportedAudioCodec && (
                    <Notice message={getText('camera.unsupportedAudio', { codec: unsupportedAudioCodec })} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    notices: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 16, gap: 8 },
});
