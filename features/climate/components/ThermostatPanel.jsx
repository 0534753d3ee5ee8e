import DeviceNotice from '../../../components/feedback/DeviceNotice';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';
import useDevice from '../../../hooks/useDevice';
import useSheetContentWidth from '../../../hooks/useSheetContentWidth';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import useTheme from '../../../hooks/useTheme';
import { getClimateAppearance } from '../utils/climateAppearance';
import { listModes } from '../utils/climateModes';
import { describeRoom } from '../utils/climateText';
import ModeSelector from './ModeSelector';
import SetpointControls from './SetpointControls';
import ThermostatRing from './ThermostatRing';

const SHEET_WIDTH = 500;

export default function ThermostatPanel({ id, title, config, onClose }) {
    const snapshot = useDevice(id);
    const unit = useTemperatureUnit(config);
    const { color } = getClimateAppearance(snapshot, useTheme());
    const contentWidth = useSheetContentWidth(SHEET_WIDTH);

    return (
        <Sheet title={title} subtitle={describeRoom(snapshot)} maxWidth={SHEET_WIDTH} onClose={onClose}>
            <DeviceNotice snapshots={[snapshot]} />
            <ThermostatRing snapshot={snapshot} unit={unit} color={color} width={280} />
            <SetpointControls snapshot={snapshot} unit={unit} width={contentWidth} height={68} />
            {listModes(snapshot).length > 0 && (
                <ListSection isPadded>
                    <ModeSelector snapshot={snapshot} />
                </ListSection>
            )}
        </Sheet>
    );
}
