import { StyleSheet } from 'react-native';

import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/controls/Touchable';
import Icon from '../../../../components/Icon';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../../../constants/metrics';
import useTheme from '../../../../hooks/useTheme';

/** One tab of the categories or the rooms. `isSubtle` marks the selection without the accent. */
export default function FilterChip({ label, icon, isSelected, isSubtle, isGridCell, onPress }) {
    const theme = useTheme();
    const selectedColors = isSubtle ? [theme.fill, theme.text] : [theme.accent, theme.onAccent];
    const unselectedColors = ['transparent', isSubtle ? theme.textSecondary : theme.text];
    const [backgroundColor, color] = isSelected ? selectedColors : unselectedColors;

    return (
        <Touchable
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.chip, isGridCell && styles.gridCell, { backgroundColor }]}
        >
            {icon ? (
                <Icon name={icon} size={isGridCell ? 24 : 20} color={isSelected ? color : theme.textSecondary} />
            ) : null}
            <AppText
                size={isGridCell ? 14 : 15}
                weight={isSelected ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minWidth: MIN_TARGET_SIZE,
        minHeight: MIN_TARGET_SIZE,
        maxWidth: 240,
        paddingHorizontal: 14,
        borderRadius: CONTROL_RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    gridCell: {
        width: 118,
        minHeight: 66,
        paddingHorizontal: 4,
        flexDirection: 'column',
        justifyContent: 'center',
        gap: 2,
    },
    label: { flexShrink: 1, maxWidth: '100%' },
});
