import { StyleSheet, View } from 'react-native';

import Notice from '../../../components/feedback/Notice';
import { CARD_RADIUS } from '../../../constants/metrics';
import { CODEC_NAMES } from '../../../services/camera/codecNames';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { describeFeedProblem } from '../utils/feedProblems';
import CameraPicture from './CameraPicture';
import FeedBadge from './FeedBadge';
import MediaBadge from './MediaBadge';

function describeFormat({ pictureSize, videoCodec, audioCodec }) {
    const parts = [`${pictureSize.width} × ${pictureSize.height}`, CODEC_NAMES[videoCodec], CODEC_NAMES[audioCodec]];
    return parts.filter(Boolean).join(' · ');
}

/** The preview of the camera being tested, or the reason that there is none. */
export default function CameraTestResult({ feed, onReviewCertificate }) {
    const { systemSettings } = useServices();
    const problem = describeFeedProblem(feed);

    if (problem) {
        const propsByAction = {
            trust: { actionLabel: getText('camera.reviewCertificate'), onAction: onReviewCertificate },
            settings: { actionLabel: getText('common.openSettings'), onAction: systemSettings.openAppSettings },
        };
        const actionProps = problem.actions.map((action) => propsByAction[action]).find(Boolean);
        return <Notice severity="error" title={problem.title} message={problem.advice} {...actionProps} />;
    }
    return (
        <View style={styles.preview}>
            <CameraPicture source={{}} feed={feed} contentFit="contain" />
            <FeedBadge feed={feed} />
            {feed.pictureSize && <MediaBadge text={describeFormat(feed)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: {
        aspectRatio: 16 / 9,
        padding: 12,
        borderRadius: CARD_RADIUS,
        overflow: 'hidden',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
    },
});
