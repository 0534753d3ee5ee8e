import { colord } from 'colord';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { Panel3 } from 'reanimated-color-picker';

import ColorSwatch from '../../../components/controls/ColorSwatch';
import ListSection from '../../../components/list/ListSection';
import DeferredSheetContent from '../../../components/overlay/DeferredSheetContent';
import { MIN_TARGET_SIZE } from '../../../constants/metrics';
import useFormFactor from '../../../hooks/useFormFactor';
import { isResponding } from '../../../utils/deviceStatus';
import { getText } from '../../../utils/i18n';
import { setColor } from '../lightActions';

const PRESETS = [
    { labelKey: 'lights.warmWhite', h: 32, s: 35 },
    { labelKey: 'colors.amber', h: 42, s: 80 },
    { labelKey: 'colors.orange', h: 22, s: 85 },
    { labelKey: 'colors.red', h: 0, s: 90 },
    { labelKey: 'colors.pink', h: 325, s: 65 },
    { labelKey: 'colors.violet', h: 275, s: 80 },
    { labelKey: 'colors.blue', h: 215, s: 85 },
    { labelKey: 'colors.green', h: 135, s: 75 },
];
const LAYOUTS = {
    tablet: { wheelSize: 220, presetSize: 56, columnCount: 4, gap: 14 },
    phone: { wheelSize: 190, presetSize: MIN_TARGET_SIZE, columnCount: 2, gap: 8 },
};

/** Sets the hue and saturation of the light or group `id`, and shows those of the lamp `snapshot`. */
export default function ColorWheel({ id, snapshot }) {
    const { wheelSize, presetSize, columnCount, gap } = LAYOUTS[useFormFactor()];
    const height = Math.max(wheelSize, (PRESETS.length / columnCount) * (presetSize + gap) - gap);
    const { hue = 0, saturation = 0 } = snapshot.values;
    const lampColor = `hsv(${Math.round(hue)}, ${Math.round(saturation)}%, 100%)`;
    // The picker animates its thumb to each new `value`, so `value` stays fixed while a finger moves the thumb.
    const [colorBeforeDrag, setColorBeforeDrag] = useState(null);
    const isDisabled = !isResponding(snapshot);

    function handleDrag({ hex }) {
        const { h, s } = colord(hex).toHsv();
        setColorBeforeDrag((color) => color ?? lampColor);
        setColor(id, h, s);
    }

    return (
        <ListSection title={getText('lights.color')} isPadded>
            <View style={[styles.row, { height }]}>
                <DeferredSheetContent>
                    <ColorPicker
                        value={colorBeforeDrag ?? lampColor}
                        boundedThumb
                        enableColorAnnouncements={false}
                        onChangeJS={handleDrag}
                        onCompleteJS={() => setColorBeforeDrag(null)}
                        style={[{ width: wheelSize }, isDisabled && styles.disabled]}
                    >
                        <Panel3
                            accessibilityLabel={getText('lights.colorWheel')}
                            accessibilityHint={getText('lights.colorWheelHint')}
                        />
                    </ColorPicker>
                    <View
                        role="radiogroup"
                        aria-label={getText('lights.color')}
                        style={[styles.presets, { gap, width: columnCount * (presetSize + gap) - gap }]}
                    >
                        {PRESETS.map(({ labelKey, h, s }) => {
                            const color = colord({ h, s, v: 100 }).toHex();
                            const isSelected = h === Math.round(hue) && s === Math.round(saturation);
                            return (
                                <ColorSwatch
                                    key={labelKey}
                                    label={getText(labelKey)}
                                    color={color}
                                    size={presetSize}
                                    isSelected={isSelected}
                                    isDisabled={isDisabled}
                                    onPress={() => setColor(id, h, s)}
                                />
                            );
                        })}
                    </View>
                </DeferredSheetContent>
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
    presets: { flexDirection: 'row', flexWrap: 'wrap' },
    disabled: { opacity: 0.4, pointerEvents: 'none' },
});
