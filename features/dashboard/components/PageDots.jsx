import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { showPage } from '../../../stores/pageStore';
import { getText } from '../../../utils/i18n';
import { TILE_GAP } from '../layout/geometry';

/** The targets of the dots extend up over the grid's bottom margin. */
export const PAGE_DOTS_HEIGHT = MIN_TARGET_SIZE - TILE_GAP;
const MAX_DOT_COUNT = 15;

export default function PageDots({ pageIndex, pageCount }) {
    const theme = useTheme();
    const dotCount = Math.min(pageCount, MAX_DOT_COUNT);
    const firstIndex = clamp(pageIndex - Math.floor(dotCount / 2), 0, pageCount - dotCount);

    return (
        <View role="tablist" aria-label={getText('dashboard.pages')} style={styles.row}>
            {range(firstIndex, firstIndex + dotCount).map((index) => (
                <Touchable
                    key={index}
                    role="tab"
                    label={getText('dashboard.pageOfTotal', { number: index + 1, total: pageCount })}
                    aria-selected={index === pageIndex}
                    onPress={() => showPage(index)}
                    style={styles.target}
                >
                    <View
                        style={[styles.dot, index === pageIndex && styles.currentDot, { backgroundColor: theme.text }]}
                    />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { marginTop: -TILE_GAP, flexDirection: 'row', alignSelf: 'center' },
    target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
    dot: { width: 9, height: 9, borderRadius: 5, opacity: 0.35 },
    currentDot: { width: 26, opacity: 0.9 },
});
