import Notice from '../../../components/feedback/Notice';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { openOverlay } from '../../../stores/overlayStore';
import { showToast } from '../../../stores/toastStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { removePin, usePinStore } from '../pinStorage';
import NewPinDialog from './NewPinDialog';

const chooseNewPin = () => openOverlay(NewPinDialog);

function turnPinOff() {
    removePin().catch((error) => {
        reportError(error);
        showToast(getText('pin.problems.removeFailed'));
    });
}

export default function PinSettings() {
    const isPinSet = usePinStore((state) => state.isPinSet);

    return (
        <>
            <ListSection footer={getText('pin.note')}>
                <SwitchRow
                    icon="dialpad"
                    title={getText('pin.require')}
                    isOn={isPinSet}
                    onChange={(isOn) => (isOn ? chooseNewPin() : turnPinOff())}
                />
                {isPinSet && <ListRow icon="lock-reset" title={getText('pin.change')} onPress={chooseNewPin} />}
            </ListSection>
            <Notice message={getText('pin.guidedAccessNote')} />
        </>
    );
}
