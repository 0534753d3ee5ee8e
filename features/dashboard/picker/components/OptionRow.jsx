import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/list/ListRow';
import useTheme from '../../../../hooks/useTheme';
import { getText } from '../../../../utils/i18n';

const STATUS_ICONS = {
    available: 'plus-circle-outline',
    linkable: 'link-variant',
    restricted: 'crown-outline',
    added: 'check-circle',
};

/** `status` is a key of STATUS_ICONS. With `isSelected` defined, the row is a checkbox. */
export default function OptionRow({ option, status, isSelected, showsKind, onPress }) {
    const theme = useTheme();
    const isAdded = status === 'added';
    const isCheckbox = isSelected !== undefined && !isAdded;
    const checkboxIcon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
    const kindName = showsKind && option.fields ? getText(`kinds.${option.kind}`) : undefined;
    const iconColor = isAdded ? theme.getReadableColor(theme.tones.green) : theme.accentText;

    return (
        <ListRow
            role={isCheckbox ? 'checkbox' : 'button'}
            icon={option.icon}
            title={option.title}
            subtitle={option.roomName}
            value={isAdded ? getText('picker.added') : kindName}
            isSelected={isCheckbox ? isSelected : undefined}
            trailing={<Icon name={isCheckbox ? checkboxIcon : STATUS_ICONS[status]} color={iconColor} />}
            onPress={isAdded && option.fields ? undefined : () => onPress(option)}
        />
    );
}
