import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/controls/Button';
import { MIN_TARGET_SIZE } from '../../../../constants/metrics';
import { getText } from '../../../../utils/i18n';
import { GRID_MARGINS, PAGE_BAR_HEIGHT } from '../../layout/geometry';
import { deletePage } from '../editActions';

/** The heading of a page on a phone in Edit mode. */
export default function PageBar({ page, canDelete }) {
    return (
        <View style={[styles.bar, { top: page.top - PAGE_BAR_HEIGHT }]}>
            <View style={styles.titles}>
                <AppText role="heading" variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
                    {getText('editMode.pageNumber', { number: page.index + 1 })}
                </AppText>
                {page.index === 0 && (
                    <AppText variant="caption" isSecondary numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {getText('editMode.phoneHint')}
                    </AppText>
                )}
            </View>
            {canDelete && (
                <Button
                    isCompact
                    variant="plain"
                    label={getText('editMode.deletePage')}
                    onPress={() => deletePage(page.index)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        left: GRID_MARGINS.phone + 4,
        right: 4,
        height: MIN_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
    },
    titles: { flex: 1 },
});
