import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SHEET_RADIUS } from '../../constants/metrics';
import Blur from './Blur';

/**
 * Blurs the screen beside and above a centred sheet of `maxWidth`, whose top edge is at the shared value `sheetTop`.
 * A blur beneath the sheet would be hidden, and yet be drawn again for each change in the sheet.
 */
export default function SheetBlur({ maxWidth, sheetTop }) {
    const heightStyle = useAnimatedStyle(() => ({ height: sheetTop.get() + SHEET_RADIUS }));

    return (
        <View style={styles.row}>
            <Blur style={styles.fill} />
            <Animated.View style={[styles.middle, { maxWidth }, heightStyle]}>
                <Blur style={styles.fill} />
            </Animated.View>
            <Blur style={styles.fill} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { position: 'absolute', inset: 0, flexDirection: 'row' },
    middle: { width: '100%' },
    fill: { flex: 1 },
});
