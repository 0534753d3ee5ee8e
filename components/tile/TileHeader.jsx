import { StyleSheet, View } from 'react-native';

import useTile from '../../hooks/useTile';
import AppText from '../AppText';
import IconChip from '../IconChip';

function getTileHeaderHeight(scale) {
    return Math.round(33 * Math.sqrt(scale));
}

/** The top row of a large tile: the icon chip beside `title` and `subtitle`. */
export default function TileHeader({ icon, color, isActive, title, subtitle }) {
    const height = getTileHeaderHeight(useTile().scale);

    return (
        <View style={[styles.header, { height, gap: height / 4 }]}>
            <IconChip icon={icon} size={height} color={color} isActive={isActive} />
            <View style={styles.titles}>
                <AppText size={Math.round(height * 0.39)} weight="bold" numberOfLines={subtitle ? 1 : 2}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText size={Math.max(11, Math.round(height * 0.32))} isSecondary numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The right padding keeps the title clear of TileIndicators.
    header: { flexDirection: 'row', alignItems: 'center', paddingRight: 14, pointerEvents: 'none' },
    titles: { flex: 1 },
});
