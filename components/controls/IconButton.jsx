import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import Icon from '../Icon';
import Touchable from './Touchable';

/** A round button that shows only `icon`. `label` is its accessible name. */
export default function IconButton({ icon, size = MIN_TARGET_SIZE, color, backgroundColor, style, ...props }) {
    const theme = useTheme();
    const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: backgroundColor ?? theme.fill };

    return (
        <Touchable style={[styles.button, shape, style]} {...props}>
            <Icon name={icon} size={Math.round(size / 2)} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
});
