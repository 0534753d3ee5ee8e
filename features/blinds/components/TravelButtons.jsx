import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';

const BUTTONS = [
    { action: 'close', movement: 'closing', icon: 'arrow-down', percent: 0 },
    { action: 'open', movement: 'opening', icon: 'arrow-up', percent: 100 },
];

/** The close and open buttons of a blind tile. The one for the direction in which the blind moves becomes Stop. */
export default function TravelButtons({ condition, size, onMove, onStop }) {
    const theme = useTheme();
    const stopProps = {
        icon: 'stop',
        label: getText('blinds.actions.stop'),
        color: theme.onAccent,
        backgroundColor: theme.accent,
        onPress: onStop,
    };

    return (
        <View style={[styles.row, { gap: size * 0.14 }]}>
            {BUTTONS.map(({ action, movement, icon, percent }) => (
                <IconButton
                    key={action}
                    icon={icon}
                    label={getText(`blinds.actions.${action}`)}
                    size={size}
                    onPress={() => onMove(percent)}
                    style={styles.button}
                    {...(condition === movement && stopProps)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    button: { flexGrow: 1 },
});
