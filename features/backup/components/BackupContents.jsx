import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ListSection from '../../../components/list/ListSection';
import { formatNumber } from '../../../utils/format';
import { getText } from '../../../utils/i18n';

/** Shows the `counts` of summarizeBackup. */
export default function BackupContents({ counts }) {
    return (
        <ListSection isPadded>
            <View style={styles.grid}>
                {Object.entries(counts).map(([name, count]) => (
                    <View key={name} accessible style={styles.cell}>
                        <AppText size={28} weight="bold" isNumeric isSecondary={count === 0}>
                            {formatNumber(count)}
                        </AppText>
                        <AppText variant="caption" isSecondary style={styles.label}>
                            {getText(`backup.restore.counts.${name}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </ListSection>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 18 },
    cell: { width: '33.33%', paddingHorizontal: 4, alignItems: 'center' },
    label: { textAlign: 'center' },
});
