import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import useTheme from '../hooks/useTheme';

export default function Icon({ name, size = 24, color, style }) {
    const theme = useTheme();
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? theme.text} style={style} />;
}
