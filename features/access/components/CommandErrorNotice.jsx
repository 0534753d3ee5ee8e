import Notice from '../../../components/feedback/Notice';
import { getText } from '../../../utils/i18n';

/** Says that the last command to the device of `snapshot` was refused or failed. */
export default function CommandErrorNotice({ snapshot }) {
    return snapshot.error ? <Notice severity="error" message={getText(`status.${snapshot.error}`)} /> : null;
}
