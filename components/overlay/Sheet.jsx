import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_PADDING } from '../../constants/metrics';
import Backdrop from './Backdrop';
import { confirmDiscard } from './confirmAction';
import { OPENING_ANIMATION, SLIDE_ANIMATION } from './sheetAnimations';
import SheetBackground from './SheetBackground';
import SheetBlur from './SheetBlur';
import SheetHeader, { SheetHeaderContext } from './SheetHeader';

/** Not part of `topInset`: after a resize, BottomSheet 5.2 ignores a move to position 0 of its container. */
const TOP_MARGIN = 24;

/**
 * A bottom sheet, shown with openOverlay. `action` is an element beside the close button, such as a Save button.
 *
 * - `isFullHeight`: set it when the sheet has a text field, so the field can scroll above the keyboard.
 * - `hasOwnList`: the children are their own scrollable, such as a BottomSheetFlatList. Implies full height.
 * - `hasUnsavedChanges`: dismissing asks first.
 * - `scrollViewRef`: receives the scroll view around the children.
 */
export default function Sheet({
    title,
    subtitle,
    action,
    maxWidth = 600,
    isFullHeight = false,
    hasOwnList = false,
    hasUnsavedChanges = false,
    scrollViewRef,
    onClose,
    children,
}) {
    const insets = useSafeAreaInsets();
    // A blur would be drawn again for each frame of the slide, so it starts once the sheet is open.
    const [isOpen, setIsOpen] = useState(false);
    const sheetTop = useSharedValue(0);
    const fitsContent = !isFullHeight && !hasOwnList;
    const containerHeight = useWindowDimensions().height - insets.top;
    const maxHeight = containerHeight - TOP_MARGIN;
    // Given this estimate, BottomSheet starts to move a frame earlier. It replaces it with its own measurement.
    const containerLayout = useSharedValue({
        height: containerHeight,
        offset: { top: insets.top, bottom: 0, left: 0, right: 0 },
    });
    // BottomSheet measures itself before it moves. A full-height sheet renders its children during that wait.
    const isContentMounted = useDeferredValue(true, fitsContent);
    const content = isContentMounted ? children : null;

    async function dismissSheet() {
        if (!hasUnsavedChanges || (await confirmDiscard())) {
            onClose();
        }
    }

    return (
        <View
            role="dialog"
            aria-label={title}
            collapsable={false}
            onAccessibilityEscape={dismissSheet}
            style={styles.container}
        >
            <Backdrop blur={isOpen && <SheetBlur maxWidth={maxWidth} sheetTop={sheetTop} />} onPress={dismissSheet} />
            <View style={[styles.column, { maxWidth }]}>
                <SheetHeaderContext value={{ title, subtitle, action, onDismiss: dismissSheet }}>
                    <BottomSheet
                        accessible={false}
                        accessibilityRole={null}
                        accessibilityLabel={null}
                        animationConfigs={isOpen ? SLIDE_ANIMATION : OPENING_ANIMATION}
                        animatedPosition={sheetTop}
                        topInset={insets.top}
                        containerLayoutState={containerLayout}
                        snapPoints={fitsContent ? undefined : [maxHeight]}
                        maxDynamicContentSize={maxHeight}
                        enableDynamicSizing={fitsContent}
                        enablePanDownToClose={!hasUnsavedChanges}
                        enableContentPanningGesture={false}
                        handleComponent={SheetHeader}
                        backgroundComponent={SheetBackground}
                        onChange={() => setIsOpen(true)}
                        onClose={() => onClose()}
                    >
                        {hasOwnList ? (
                            content
                        ) : (
                            <BottomSheetScrollView
                                ref={scrollViewRef}
                                automaticallyAdjustKeyboardInsets
                                keyboardShouldPersistTaps="handled"
                            >
                                <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>{content}</View>
                            </BottomSheetScrollView>
                        )}
                    </BottomSheet>
                </SheetHeaderContext>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center' },
    column: { flex: 1, width: '100%', pointerEvents: 'box-none' },
    content: { paddingHorizontal: SHEET_PADDING, paddingTop: 4, gap: 20 },
});
