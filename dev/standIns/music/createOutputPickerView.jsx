import IconButton from '../../../components/controls/IconButton';
import { showToast } from '../../../stores/toastStore';

/** Returns a stand-in for the system's AirPlay button, which calls `onOpen` when it is pressed. */
export function createOutputPickerView(onOpen) {
    function openPicker() {
        onOpen();
        showToast('On a device, this opens the list of AirPlay speakers.');
    }

    return function OutputPickerView({ iconColor, style }) {
        return (
            <IconButton
                icon="cast-audio-variant"
                label="AirPlay"
                color={iconColor}
                backgroundColor="transparent"
                onPress={openPicker}
                style={style}
            />
        );
    };
}
