import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../utils/pinRules';
import PinKeypad from './PinKeypad';

/**
 * Collects a PIN, passes it to `onSubmit` and clears itself. With `digitCount` it submits on the last digit;
 * without it the keypad has a Continue key. `children` are shown between the dots and the keypad.
 */
export default function PinEntry({ digitCount, isDisabled = false, onSubmit, children }) {
    const theme = useTheme();
    const [digits, setDigits] = useState('');
    const dotCount = digitCount ?? Math.max(MIN_PIN_LENGTH, digits.length);

    function submitPin(pin) {
        setDigits('');
        onSubmit(pin);
    }

    function appendDigit(digit) {
        const nextDigits = (digits + digit).slice(0, MAX_PIN_LENGTH);
        if (nextDigits.length === digitCount) {
            submitPin(nextDigits);
        } else {
            setDigits(nextDigits);
        }
    }

    return (
        <View>
            <View
                accessible
                role="img"
                aria-label={getText('pin.digitsEntered', { count: digits.length })}
                style={styles.dots}
            >
                {range(dotCount).map((index) => (
                    <View
                        key={index}
                        style={[styles.dot, { backgroundColor: index < digits.length ? theme.text : theme.fillStrong }]}
                    />
                ))}
            </View>
            <View style={styles.message}>{children}</View>
            <PinKeypad
                isDisabled={isDisabled}
                canDelete={digits.length > 0}
                canSubmit={digits.length >= MIN_PIN_LENGTH}
                onDigit={appendDigit}
                onDelete={() => setDigits(digits.slice(0, -1))}
                onSubmit={digitCount ? undefined : () => submitPin(digits)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { paddingTop: 4, flexDirection: 'row', justifyContent: 'center', gap: 16 },
    dot: { width: 14, height: 14, borderRadius: 7 },
    message: { minHeight: 48, justifyContent: 'center' },
});
