import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/controls/IconButton';
import Touchable from '../../../components/controls/Touchable';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';

const KEY_SIZE = 72;
const ICON_KEY_SIZE = 56;
const COLUMN_GAP = 20;

export default function PinKeypad({ isDisabled, canDelete, canSubmit, onDigit, onDelete, onSubmit }) {
    const theme = useTheme();

    const renderDigitKey = (digit) => (
        <Touchable
            key={digit}
            label={digit}
            isDisabled={isDisabled}
            onPress={() => onDigit(digit)}
            style={[styles.key, { backgroundColor: theme.fill }]}
        >
            <AppText isNumeric size={30} allowFontScaling={false}>
                {digit}
            </AppText>
        </Touchable>
    );

    return (
        <View style={styles.keypad}>
            {[...'123456789'].map(renderDigitKey)}
            <View style={styles.key}>
                <IconButton
                    icon="backspace-outline"
                    label={getText('pin.deleteDigit')}
                    size={ICON_KEY_SIZE}
                    backgroundColor="transparent"
                    isDisabled={!canDelete}
                    onPress={onDelete}
                />
            </View>
            {renderDigitKey('0')}
            <View style={styles.key}>
                {onSubmit && (
                    <IconButton
                        icon="arrow-right"
                        label={getText('common.continue')}
                        size={ICON_KEY_SIZE}
                        color={theme.onAccent}
                        backgroundColor={theme.accent}
                        isDisabled={!canSubmit}
                        onPress={onSubmit}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    keypad: {
        width: 3 * KEY_SIZE + 2 * COLUMN_GAP,
        alignSelf: 'center',
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: COLUMN_GAP,
        rowGap: 12,
    },
    key: {
        width: KEY_SIZE,
        height: KEY_SIZE,
        borderRadius: KEY_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
