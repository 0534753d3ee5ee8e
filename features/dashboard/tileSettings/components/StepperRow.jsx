import IconButton from '../../../../components/controls/IconButton';
import ListRow from '../../../../components/list/ListRow';
import { formatNumber } from '../../../../utils/format';
import { getText } from '../../../../utils/i18n';

/** A row whose buttons call `onStep(-1)` and `onStep(1)`. `name` selects its texts; `value` is from 1 to `max`. */
export default function StepperRow({ name, icons, value, max, onStep }) {
    return (
        <ListRow
            title={getText(`tileSettings.${name}.title`)}
            value={formatNumber(value, 0)}
            trailing={
                <>
                    <IconButton
                        icon={icons[0]}
                        label={getText(`tileSettings.${name}.decrease`)}
                        isDisabled={value <= 1}
                        onPress={() => onStep(-1)}
                    />
                    <IconButton
                        icon={icons[1]}
                        label={getText(`tileSettings.${name}.increase`)}
                        isDisabled={value >= max}
                        onPress={() => onStep(1)}
                    />
                </>
            }
        />
    );
}
