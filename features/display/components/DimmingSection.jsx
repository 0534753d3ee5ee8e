import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useFormFactor from '../../../hooks/useFormFactor';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { openOverlay } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { getDimTimeoutSec, shouldKeepAwake } from '../utils/dimTimeout';
import OptionSheet from './OptionSheet';

const TIMEOUTS_SEC = [15, 30, 60, 120, 300, 600, 1800, 0];

function describeTimeout(timeoutSec) {
    if (timeoutSec === 0) {
        return getText('display.never');
    }
    return timeoutSec % 60 === 0
        ? getText('display.minutes', { count: timeoutSec / 60 })
        : getText('display.seconds', { count: timeoutSec });
}

export default function DimmingSection() {
    const formFactor = useFormFactor();
    const settings = useConfigStore((config) => config.settings);
    const timeoutSec = getDimTimeoutSec(settings, formFactor);

    function chooseTimeout() {
        openOverlay(OptionSheet, {
            title: getText('display.dimAfter'),
            options: TIMEOUTS_SEC.map((value) => ({ value, title: describeTimeout(value) })),
            value: timeoutSec,
            onChange: (dimAfterSec) => updateSettings({ dimAfterSec }),
        });
    }

    return (
        <ListSection
            title={getText('display.dimming')}
            footer={getText(shouldKeepAwake(settings, formFactor) ? 'display.staysOnNote' : 'display.autoLockNote')}
        >
            <ListRow
                icon="timer-outline"
                title={getText('display.dimAfter')}
                value={describeTimeout(timeoutSec)}
                onPress={chooseTimeout}
            />
        </ListSection>
    );
}
