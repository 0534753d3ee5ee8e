import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import useTheme from '../../../hooks/useTheme';

/** A label that stays readable over any picture. `size` is its font size. */
export default function MediaBadge({ text, icon, dotColor, size = 13 }) {
    const theme = useTheme();
    const spacing = { paddingHorizontal: size * 0.75, paddingVertical: size * 0.3, gap: size * 0.42 };

    return (
        <View style={[styles.badge, spacing, { backgroundColor: theme.mediaScrim }]}>
            {dotColor && <View style={[styles.dot, { width: size * 0.58, backgroundColor: dotColor }]} />}
            {icon && <Icon name={icon} size={size * 1.15} color={theme.mediaText} />}
            <AppText size={size} weight="bold" color={theme.mediaText} isNumeric numberOfLines={1} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%', borderRadius: 99 },
    dot: { aspectRatio: 1, borderRadius: 99 },
    text: { flexShrink: 1 },
});
