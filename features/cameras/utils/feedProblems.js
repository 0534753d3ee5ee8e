import { confirmAction } from '../../../components/overlay/confirmAction';
import { getText } from '../../../utils/i18n';

/** For each failure status: its icon, and the actions that can resolve it. */
const PROBLEMS = {
    unreachable: { icon: 'cctv-off', actions: ['retry', 'edit'] },
    busy: { icon: 'timer-sand', actions: ['retry'] },
    loginRefused: { icon: 'account-lock-outline', actions: ['edit', 'retry'] },
    passwordNeeded: { icon: 'key-outline', actions: ['edit'] },
    notFound: { icon: 'video-off-outline', actions: ['edit', 'retry'] },
    unsupported: { icon: 'video-off-outline', actions: ['retry', 'edit'] },
    certificateChanged: { icon: 'shield-alert-outline', actions: ['trust'] },
    localNetworkDenied: { icon: 'lan-disconnect', actions: ['settings'] },
};

/** Returns `{ icon, title, advice, actions }` if `feed` has failed, otherwise null. */
export function describeFeedProblem({ status, unsupportedCodec }) {
    if (!PROBLEMS[status]) {
        return null;
    }
    const key = status === 'unsupported' && !unsupportedCodec ? 'noVideo' : status;
    return {
        ...PROBLEMS[status],
        title: getText(`camera.problems.${key}.title`, { codec: unsupportedCodec }),
        advice: getText(`camera.problems.${key}.advice`),
    };
}

export function confirmCertificate(fingerprint) {
    return confirmAction({
        title: getText('camera.trustTitle'),
        message: getText('camera.trustMessage', { fingerprint: fingerprint.toUpperCase().match(/..../g).join(' ') }),
        confirmLabel: getText('camera.trust'),
        isDestructive: true,
    });
}
