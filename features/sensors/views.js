import SensorTile from './components/SensorTile';
import definition from './definition';
import { readSensor } from './utils/sensorReading';

export default {
    Tile: SensorTile,
    getPinAppearance(snapshot, theme) {
        const { toneName, isActive, isDetected } = readSensor(snapshot);
        const color = theme.tones[toneName];
        return {
            icon: definition.getDeviceIcon(snapshot.device),
            color,
            isActive,
            glowColor: isDetected ? color : undefined,
        };
    },
};
