import { StyleSheet, View } from 'react-native';

import { SHEET_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';

export default function SheetBackground({ style }) {
    const theme = useTheme();
    return <View style={[style, styles.background, { backgroundColor: theme.sheet, borderColor: theme.border }]} />;
}

const styles = StyleSheet.create({
    background: {
        borderTopLeftRadius: SHEET_RADIUS,
        borderTopRightRadius: SHEET_RADIUS,
        borderWidth: 1,
        pointerEvents: 'none',
    },
});
