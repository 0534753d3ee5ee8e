import { ActivityIndicator, StyleSheet } from 'react-native';

import useTheme from '../../hooks/useTheme';
import { applyAlpha } from '../../utils/color';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from './Touchable';

function getVariantColors(variant, theme) {
    switch (variant) {
        case 'primary':
            return { backgroundColor: theme.accent, color: theme.onAccent };
        case 'destructive':
            return { backgroundColor: applyAlpha(theme.tones.red, 0.12), color: theme.errorText };
        case 'plain':
            return { backgroundColor: 'transparent', color: theme.accentText };
        default:
            return { backgroundColor: theme.fill, color: theme.text };
    }
}

/** `variant` is 'primary', 'secondary', 'destructive' or 'plain'. `isCompact` suits a toolbar or a tile. */
export default function Button({ label, icon, variant = 'secondary', isCompact, isBusy, isDisabled, style, ...props }) {
    const { backgroundColor, color } = getVariantColors(variant, useTheme());

    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
            {...props}
        >
            {isBusy && <ActivityIndicator aria-hidden color={color} />}
            {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
            <AppText size={isCompact ? 15 : 16} weight="bold" color={color} numberOfLines={2} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        paddingHorizontal: 22,
        borderRadius: 26,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: { minHeight: 44, paddingHorizontal: 16, gap: 6 },
    label: { flexShrink: 1, textAlign: 'center' },
});
