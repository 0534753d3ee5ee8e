import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import useTheme from '../../../hooks/useTheme';
import { getContrastingColor } from '../../../utils/color';
import usePin from '../hooks/usePin';

/** The visible disc of a pin, `size` points across. */
export default function PinMarker({ accessoryId, size, isSelected = false }) {
    const theme = useTheme();
    const { snapshot, icon, color, isActive, reading } = usePin(accessoryId);
    const contentColor = isActive ? getContrastingColor(color) : theme.text;
    const markerStyle = {
        minWidth: size,
        height: size,
        borderRadius: size / 2,
        borderColor: isActive ? theme.knob : theme.fillStrong,
        backgroundColor: isActive ? color : theme.elevated,
        boxShadow: isSelected ? `0 0 0 2px ${theme.knob}, 0 0 0 6px ${theme.accent}` : `0 1px 3px ${theme.backdrop}`,
    };

    function renderContent() {
        if (snapshot.status === 'slow') {
            return <ActivityIndicator color={contentColor} />;
        }
        if (reading) {
            return (
                <AppText
                    size={Math.max(11, Math.round(size * 0.38))}
                    weight="bold"
                    color={contentColor}
                    allowFontScaling={false}
                    isNumeric
                >
                    {reading}
                </AppText>
            );
        }
        return <Icon name={icon} size={Math.round(size * 0.58)} color={contentColor} />;
    }

    return (
        <View aria-hidden style={[styles.marker, markerStyle]}>
            {renderContent()}
        </View>
    );
}

const styles = StyleSheet.create({
    marker: {
        paddingHorizontal: 2,
        borderWidth: 1.5,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
