import { StyleSheet, View } from 'react-native';

import useTheme from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import IconChip from '../IconChip';

/**
 * A row of a ListSection. With `onPress` it is a button; with `isSelected` too it is a radio button, or a checkbox
 * where `role` says so. `trailing` replaces the chevron or the check mark.
 */
export default function ListRow({
    title,
    subtitle,
    value,
    icon,
    iconColor,
    trailing,
    isSelected,
    isDestructive,
    onPress,
    ...props
}) {
    const theme = useTheme();
    const isSelectable = isSelected !== undefined;
    const hasChevron = onPress && !isSelectable && !isDestructive;
    const rowStyle = [styles.row, { borderTopColor: theme.border }];
    const content = (
        <>
            {icon ? <IconChip icon={icon} size={36} color={iconColor} isActive={Boolean(iconColor)} /> : null}
            <View style={styles.titles}>
                <AppText color={isDestructive ? theme.errorText : undefined}>{title}</AppText>
                {subtitle ? (
                    <AppText variant="caption" isSecondary>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {value ? (
                <AppText isSecondary numberOfLines={2} style={styles.value}>
                    {value}
                </AppText>
            ) : null}
            {trailing}
            {!trailing && isSelected && <Icon name="check" color={theme.accentText} />}
            {!trailing && hasChevron && <Icon name="chevron-right" size={22} color={theme.textSecondary} />}
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Touchable
            label={[title, subtitle, value].filter(Boolean).join(', ')}
            role={isSelectable ? 'radio' : 'button'}
            aria-checked={isSelected}
            onPress={onPress}
            style={rowStyle}
            {...props}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 58,
        paddingHorizontal: 16,
        paddingVertical: 9,
        borderTopWidth: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    titles: { flex: 1, gap: 1 },
    value: { maxWidth: '45%', textAlign: 'right' },
});
