import startCase from 'lodash/startCase';

import Sheet from '../../components/overlay/Sheet';
import { useHomeStore } from '../../stores/homeStore';
import { openOverlay } from '../../stores/overlayStore';
import ActionSection from './ActionSection';
import DeviceListSheet from './DeviceListSheet';
import { loadDumpFile } from './loadDumpFile';

const SCENARIO_ACTIONS = [
    { label: 'Furnished home', run: () => location.assign('/?scenario=demo') },
    { label: 'Empty dashboard', run: () => location.assign('/?scenario=empty') },
    { label: 'New install', run: () => location.assign('/?scenario=fresh') },
];

export default function DebugSheet({ standIns, onClose }) {
    const { controls } = standIns.home;
    const devices = useHomeStore((state) => state.devices);
    const ringActions = devices
        .filter(({ type }) => type === 'doorbell')
        .map(({ id, name }) => ({ label: `Ring ${name}`, run: () => controls.ring(id) }));
    const deviceActions = [
        { label: 'Values and faults', run: () => openOverlay(DeviceListSheet, { controls }) },
        { label: 'Load a HAP dump', run: () => loadDumpFile(controls) },
        ...ringActions,
    ];

    function runAction(action) {
        onClose();
        action.run();
    }

    return (
        <Sheet title="Debug" onClose={onClose}>
            <ActionSection title="Devices" actions={deviceActions} onRun={runAction} />
            {Object.entries(standIns)
                .filter(([, standIn]) => standIn.debugActions?.length > 0)
                .map(([name, { debugActions }]) => (
                    <ActionSection key={name} title={startCase(name)} actions={debugActions} onRun={runAction} />
                ))}
            <ActionSection title="Erase everything and start with" actions={SCENARIO_ACTIONS} onRun={runAction} />
        </Sheet>
    );
}
