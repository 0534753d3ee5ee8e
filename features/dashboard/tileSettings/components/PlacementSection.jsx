import { StyleSheet, View } from 'react-native';

import ListSection from '../../../../components/list/ListSection';
import StepperRow from '../../../../components/list/StepperRow';
import useFormFactor from '../../../../hooks/useFormFactor';
import { showToast } from '../../../../stores/toastStore';
import { formatNumber } from '../../../../utils/format';
import { getText } from '../../../../utils/i18n';
import { applyEdit, showDraftTile } from '../../editing/editStore';
import { listPlacementSteppers } from '../placementSteppers';
import PageThumbnail from './PageThumbnail';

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

    function renderStepper({ name, value, max, applyStep }) {
        const [decreaseIcon, increaseIcon] = STEPPER_ICONS[name];
        return (
            <StepperRow
                key={name}
                title={getText(`tileSettings.${name}.title`)}
                valueText={formatNumber(value)}
                decrease={{
                    icon: decreaseIcon,
                    label: getText(`tileSettings.${name}.decrease`),
                    isDisabled: value <= 1,
                    onPress: () => applyPlacement(applyStep(-1)),
                }}
                increase={{
                    icon: increaseIcon,
                    label: getText(`tileSettings.${name}.increase`),
                    isDisabled: value >= max,
                    onPress: () => applyPlacement(applyStep(1)),
                }}
            />
        );
    }

    return (
        <ListSection title={getText('tileSettings.placement')}>
            <View style={styles.columns}>
                <View style={styles.steppers}>
                    {listPlacementSteppers(layout, tile.id, formFactor).map(renderStepper)}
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
