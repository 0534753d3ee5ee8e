import { useState } from 'react';

import ListSection from '../../components/list/ListSection';
import SwitchRow from '../../components/list/SwitchRow';
import Sheet from '../../components/overlay/Sheet';
import useDevice from '../../hooks/useDevice';
import ValueRow from './ValueRow';

const FAULTS = [
    { key: 'isStalled', title: 'Stall requests', controlName: 'setStalled' },
    { key: 'isRefusing', title: 'Refuse writes', controlName: 'setRefusing' },
    { key: 'isUnreachable', title: 'Unreachable', controlName: 'setUnreachable', requiresAccessory: true },
];

export default function DeviceSheet({ deviceId, controls, onClose }) {
    const { device, values, status } = useDevice(deviceId);
    const [faults, setFaults] = useState(() => controls.getFaults(deviceId));
    const characteristics = Object.entries(device?.characteristics ?? {}).filter(([, { isReadable }]) => isReadable);

    function setFault(controlName, isOn) {
        controls[controlName](deviceId, isOn);
        setFaults(controls.getFaults(deviceId));
    }

    return (
        <Sheet title={device?.name ?? deviceId} subtitle={`${deviceId} · ${status}`} isFullHeight onClose={onClose}>
            <ListSection title="Faults">
                {FAULTS.filter((fault) => device?.accessoryId || !fault.requiresAccessory).map((fault) => (
                    <SwitchRow
                        key={fault.key}
                        title={fault.title}
                        isOn={faults[fault.key]}
                        onChange={(isOn) => setFault(fault.controlName, isOn)}
                    />
                ))}
            </ListSection>
            {characteristics.length > 0 && (
                <ListSection title="Values" footer="Press Enter to set a number. An empty field sets an unknown value.">
                    {characteristics.map(([name, characteristic]) => (
                        <ValueRow
                            key={name}
                            name={name}
                            characteristic={characteristic}
                            value={values[name]}
                            onChange={(value) => controls.setValue(deviceId, name, value)}
                        />
                    ))}
                </ListSection>
            )}
        </Sheet>
    );
}
