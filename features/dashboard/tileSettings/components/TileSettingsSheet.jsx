import { Suspense } from 'react';

import Button from '../../../../components/controls/Button';
import ColorSwatches from '../../../../components/controls/ColorSwatches';
import TextField from '../../../../components/controls/TextField';
import Notice from '../../../../components/feedback/Notice';
import ListSection from '../../../../components/list/ListSection';
import DeferredSheetContent from '../../../../components/overlay/DeferredSheetContent';
import Sheet from '../../../../components/overlay/Sheet';
import { MAX_NAME_LENGTH } from '../../../../constants/metrics';
import useDefaultTitle from '../../../../hooks/useDefaultTitle';
import { getText } from '../../../../utils/i18n';
import { requirePremiumForKind } from '../../../premium/requirePremium';
import { canAddTile } from '../../../premium/utils/gate';
import { deleteTile } from '../../editing/editActions';
import { applyEdit, getDraft, useEditStore } from '../../editing/editStore';
import useUsage from '../../hooks/useUsage';
import { findTile, updateTile } from '../../layout/layoutEdits';
import { tileViews } from '../../tileViews';
import IconChoices from './IconChoices';
import PlacementSection from './PlacementSection';

/** The settings of one tile. Each change goes to the draft at once, so closing the sheet loses nothing. */
export default function TileSettingsSheet({ initialTile, onClose }) {
    const draft = useEditStore((state) => state.draft);
    const location = findTile(draft, initialTile.id);
    const tile = location?.tile ?? initialTile;
    const defaultTitle = useDefaultTitle(tile);
    const title = tile.title || defaultTitle;
    const isLocked = !canAddTile(useUsage(draft), tile);
    const { SettingsRows } = tileViews[tile.kind];

    function changeTile(patch) {
        const mergeKey = [tile.id, ...Object.keys(patch)].join();
        applyEdit(updateTile(getDraft(), tile.id, patch), mergeKey);
    }

    async function deleteAndClose() {
        if (await deleteTile(tile.id, title)) {
            onClose();
        }
    }

    return (
        <Sheet title={getText('tileSettings.sheetTitle')} subtitle={title} isFullHeight onClose={onClose}>
            <TextField
                label={getText('tileSettings.title')}
                defaultValue={initialTile.title}
                placeholder={defaultTitle}
                maxLength={MAX_NAME_LENGTH}
                returnKeyType="done"
                onChangeText={(text) => changeTile({ title: text.trim() })}
            />
            {isLocked && (
                <Notice
                    message={getText('status.premiumRequired')}
                    actionLabel={getText('premium.title')}
                    onAction={() => requirePremiumForKind(tile.kind)}
                />
            )}
            <Suspense>{SettingsRows && !isLocked && <SettingsRows tile={tile} onChange={changeTile} />}</Suspense>
            {location && <PlacementSection layout={draft} tile={tile} pageIndex={location.pageIndex} />}
            <DeferredSheetContent>
                <ListSection title={getText('tileSettings.color')} isPadded>
                    <ColorSwatches
                        label={getText('tileSettings.color')}
                        value={tile.colour}
                        hasAutomatic
                        onChange={(colour) => changeTile({ colour })}
                    />
                </ListSection>
                <ListSection title={getText('tileSettings.icon')} isPadded>
                    <IconChoices value={tile.icon} onChange={(icon) => changeTile({ icon })} />
                </ListSection>
                <Button variant="destructive" label={getText('tileSettings.delete')} onPress={deleteAndClose} />
            </DeferredSheetContent>
        </Sheet>
    );
}
