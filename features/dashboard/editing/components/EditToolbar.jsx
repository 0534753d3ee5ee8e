import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import { usePageStore } from '../../../../stores/pageStore';
import { getText } from '../../../../utils/i18n';
import { openTilePicker } from '../../openSheets';
import { addPage, cancelEditing, deletePage } from '../editActions';
import { commitDraft, undoEdit, useEditStore } from '../editStore';
import useEditModeLock from '../hooks/useEditModeLock';

/** The contents of the header in Edit mode. A phone has its page buttons in the scrolling grid. */
export default function EditToolbar({ isPhone }) {
    const canUndo = useEditStore((state) => state.undoStack.length > 0);
    const pageIndex = usePageStore((state) => state.pageIndex);
    const pageCount = usePageStore((state) => state.pageCount);
    const addTileProps = { icon: 'plus', label: getText('editMode.addTile'), onPress: openTilePicker };
    useEditModeLock();

    return (
        <>
            <Button isCompact label={getText('common.cancel')} onPress={cancelEditing} style={styles.shrinking} />
            <IconButton icon="undo" label={getText('common.undo')} isDisabled={!canUndo} onPress={undoEdit} />
            <View style={styles.hint}>
                {!isPhone && (
                    <AppText variant="caption" isSecondary numberOfLines={2} maxFontSizeMultiplier={1.2}>
                        {getText('editMode.tabletHint')}
                    </AppText>
                )}
            </View>
            {!isPhone && (
                <>
                    <Button
                        isCompact
                        icon="trash-can-outline"
                        label={getText('editMode.deletePage')}
                        isDisabled={pageCount === 1}
                        onPress={() => deletePage(pageIndex)}
                        style={styles.shrinking}
                    />
                    <Button
                        isCompact
                        icon="card-plus-outline"
                        label={getText('editMode.addPage')}
                        onPress={() => addPage(pageIndex + 1)}
                        style={styles.shrinking}
                    />
                </>
            )}
            {isPhone ? <IconButton {...addTileProps} /> : <Button isCompact {...addTileProps} />}
            <Button isCompact variant="primary" label={getText('common.done')} onPress={commitDraft} />
        </>
    );
}

const styles = StyleSheet.create({
    hint: { flex: 1, alignItems: 'center' },
    shrinking: { flexShrink: 1 },
});
