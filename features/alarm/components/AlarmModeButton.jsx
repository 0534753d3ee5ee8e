import clamp from 'lodash/clamp';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import { CONTROL_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { getContrastingColor } from '../../../utils/color';
import { getText } from '../../../utils/i18n';
import { fitFontSize } from '../../../utils/textFit';

const STACKED_MIN_HEIGHT = 64;
const SPACING = 6;

export default function AlarmModeButton({ mode, color, width, height, isSelected, isBusy, ...props }) {
    const theme = useTheme();
    const label = getText(`alarm.states.${mode.name}`);
    const isStacked = height >= STACKED_MIN_HEIGHT;
    const iconSize = Math.round(clamp(Math.min(width, height) * 0.36, 22, 80));
    const labelWidth = width - 2 * SPACING - (isStacked ? 0 : iconSize + SPACING);
    const contentColor = isSelected ? getContrastingColor(color) : theme.text;

    return (
        <Touchable
            role="radio"
            label={label}
            aria-checked={isSelected}
            aria-busy={isBusy}
            style={[styles.button, !isStacked && styles.inline, { backgroundColor: isSelected ? color : theme.fill }]}
            {...props}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={contentColor} style={{ width: iconSize, height: iconSize }} />
            ) : (
                <Icon name={mode.icon} size={iconSize} color={isSelected ? contentColor : theme.textSecondary} />
            )}
            <AppText
                size={fitFontSize(label, labelWidth, Math.max(14, iconSize * 0.42))}
                weight="bold"
                color={contentColor}
                numberOfLines={1}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, borderRadius: CONTROL_RADIUS, alignItems: 'center', justifyContent: 'center', gap: SPACING },
    inline: { flexDirection: 'row' },
});
