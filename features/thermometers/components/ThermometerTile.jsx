import useDevice from '../../../hooks/useDevice';
import useTemperatureUnit from '../../../hooks/useTemperatureUnit';
import ReadingTile from '../../sensors/components/ReadingTile';
import definition from '../definition';
import { readThermometer } from '../utils/thermometerReading';

export default function ThermometerTile({ tile }) {
    const snapshot = useDevice(tile.accessoryIds[0]);
    const reading = readThermometer(snapshot, useTemperatureUnit(tile.config));
    return <ReadingTile tile={tile} snapshot={snapshot} reading={reading} defaultIcon={definition.icon} />;
}
