import useDevice from '../../../hooks/useDevice';
import definition from '../definition';
import { readSensor } from '../utils/sensorReading';
import ReadingTile from './ReadingTile';

export default function SensorTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const defaultIcon = definition.getDeviceIcon(snapshot.device);
    return <ReadingTile tile={tile} snapshot={snapshot} reading={readSensor(snapshot)} defaultIcon={defaultIcon} />;
}
