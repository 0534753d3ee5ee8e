import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import ListSection from '../../../components/list/ListSection';
import { BACKGROUND_PRESETS } from '../../../constants/colors';
import { useServices } from '../../../services/ServicesContext';
import { updateSettings, useConfigStore } from '../../../stores/configStore';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import BackgroundSwatch from './BackgroundSwatch';

/** The longer side of the largest iPad screen, in pixels. */
const MAX_PHOTO_DIMENSION = 2752;

export default function BackgroundSection() {
    const { images } = useServices();
    const { backgroundPreset, backgroundPath } = useConfigStore((config) => config.settings);
    const [hasFailed, setHasFailed] = useState(false);
    const hasPhoto = backgroundPath !== null;
    const title = getText('settings.appearance.background');

    async function choosePhoto() {
        setHasFailed(false);
        try {
            const image = await images.pickImage({ maxDimension: MAX_PHOTO_DIMENSION });
            if (image) {
                updateSettings({ backgroundPath: image.path });
            }
        } catch (error) {
            reportError(error);
            setHasFailed(true);
        }
    }

    return (
        <ListSection isPadded title={title} footer={getText('settings.appearance.schemeNote')}>
            <View role="radiogroup" aria-label={title} style={styles.row}>
                {Object.keys(BACKGROUND_PRESETS).map((preset) => (
                    <BackgroundSwatch
                        key={preset}
                        preset={preset}
                        isSelected={!hasPhoto && preset === backgroundPreset}
                        onPress={() => updateSettings({ backgroundPreset: preset, backgroundPath: null })}
                    />
                ))}
            </View>
            <View style={styles.row}>
                <Button
                    isCompact
                    icon="image"
                    label={getText(hasPhoto ? 'settings.appearance.changePhoto' : 'settings.appearance.choosePhoto')}
                    onPress={choosePhoto}
                />
                {hasPhoto && (
                    <Button
                        isCompact
                        label={getText('settings.appearance.removePhoto')}
                        onPress={() => updateSettings({ backgroundPath: null })}
                    />
                )}
            </View>
            {hasFailed && <Notice severity="error" message={getText('settings.appearance.photoFailed')} />}
        </ListSection>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
