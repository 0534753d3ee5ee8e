import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHEET_PADDING } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import { getText } from '../../utils/i18n';
import AppText from '../AppText';
import IconButton from '../controls/IconButton';

/** BottomSheet takes its handle as a component type, so the header's props travel by context. */
export const SheetHeaderContext = createContext(null);

export default function SheetHeader() {
    const { title, subtitle, action, onDismiss } = useContext(SheetHeaderContext);
    const theme = useTheme();

    return (
        <View style={styles.header}>
            <View style={[styles.handle, { backgroundColor: theme.fillStrong }]} />
            <View style={styles.row}>
                <View style={styles.titles}>
                    <AppText role="heading" variant="title" numberOfLines={2}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="label" isSecondary numberOfLines={2}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {action}
                <IconButton icon="close" label={getText('common.close')} onPress={onDismiss} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: SHEET_PADDING, paddingTop: 10, paddingBottom: 14, gap: 8 },
    handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: 3 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    titles: { flex: 1, paddingLeft: 4 },
});
