import { StyleSheet } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useDeviceName from '../../access/hooks/useDeviceName';
import usePin from '../hooks/usePin';
import usePressLocation from '../hooks/usePressLocation';
import { findTouchedPinIndex } from '../utils/planGeometry';
import PinMarker from './PinMarker';

export function getTargetStyle({ x, y }) {
    return { position: 'absolute', left: x - MIN_TARGET_SIZE / 2, top: y - MIN_TARGET_SIZE / 2 };
}

/** The target of the pin at `centers[index]`. `onPress` receives the index of the pin nearest to the finger. */
export default function PinButton({ accessoryId, centers, index, markerSize, isSelected, style, onPress }) {
    const { snapshot, stateText } = usePin(accessoryId);
    const name = useDeviceName(snapshot);
    const pressProps = usePressLocation((location) =>
        onPress(location ? findTouchedPinIndex(centers, index, location) : index),
    );

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            label={`${name}, ${stateText}`}
            style={[styles.target, style]}
            {...pressProps}
        >
            <PinMarker accessoryId={accessoryId} size={markerSize} isSelected={isSelected} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
