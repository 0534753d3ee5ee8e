import { StyleSheet, View } from 'react-native';

import ListSection from '../../../../components/list/ListSection';
import useFormFactor from '../../../../hooks/useFormFactor';
import { showToast } from '../../../../stores/toastStore';
import { getText } from '../../../../utils/i18n';
import { applyEdit, showDraftTile } from '../../editing/editStore';
import { listPlacementSteppers } from '../placementSteppers';
import PageThumbnail from './PageThumbnail';
import StepperRow from './StepperRow';

const STEPPER_ICONS = {
    width: ['minus', 'plus'],
    height: ['minus', 'plus'],
    column: ['arrow-left', 'arrow-right'],
    row: ['arrow-up', 'arrow-down'],
    order: ['arrow-up', 'arrow-down'],
    page: ['chevron-double-left', 'chevron-double-right'],
};

/** Moves and resizes `tile` without dragging. */
export default function PlacementSection({ layout, tile, pageIndex }) {
    const formFactor = useFormFactor();

    function applyPlacement(nextLayout) {
        if (!nextLayout) {
            showToast(getText('editMode.noRoom'));
            return;
        }
        applyEdit(nextLayout);
        showDraftTile(tile.id);
    }

    return (
        <ListSection title={getText('tileSettings.placement')}>
            <View style={styles.columns}>
                <View style={styles.steppers}>
                    {listPlacementSteppers(layout, tile.id, formFactor).map(({ name, value, max, applyStep }) => (
                        <StepperRow
                            key={name}
                            name={name}
                            icons={STEPPER_ICONS[name]}
                            value={value}
                            max={max}
                            onStep={(step) => applyPlacement(applyStep(step))}
                        />
                    ))}
                </View>
                {formFactor === 'tablet' && (
                    <PageThumbnail tiles={layout.pages[pageIndex].tiles} selectedTileId={tile.id} />
                )}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    columns: { flexDirection: 'row', alignItems: 'center' },
    steppers: { flex: 1 },
});
