import { StyleSheet } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import { openTileSheet } from '../../../stores/overlayStore';
import { getText } from '../../../utils/i18n';
import { createLazyComponent } from '../../../utils/lazyComponent';

const LightPanel = createLazyComponent(() => import('./LightPanel'));

/** The button in the top right corner of a light tile that opens its panel. */
export default function LightPanelButton({ id, title, size, isOn }) {
    const theme = useTheme();
    const inset = Math.round(useTile().padding / 3);

    return (
        <IconButton
            icon="tune-variant"
            label={getText('lights.openPanel', { name: title })}
            size={size}
            color={isOn ? theme.text : theme.textSecondary}
            backgroundColor="transparent"
            onPress={() => openTileSheet(LightPanel, { id, title })}
            style={[styles.button, { top: inset, right: inset }]}
        />
    );
}

const styles = StyleSheet.create({
    button: { position: 'absolute' },
});
