import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import useTheme from '../../../hooks/useTheme';
import { getStateAppearance } from '../utils/stateAppearance';

/** The large icon and wording at the top of a lock's or the alarm's sheet. */
export default function StateBanner({ state, tile }) {
    const { icon, color, isActive, valueColor } = getStateAppearance(state, useTheme(), tile);

    return (
        <View style={styles.banner}>
            <IconChip icon={icon} size={96} color={color} isActive={isActive} />
            <AppText role="status" variant="display" color={valueColor} style={styles.text}>
                {state.text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { alignItems: 'center', gap: 12, paddingVertical: 4 },
    text: { textAlign: 'center' },
});
