import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';

import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { getStage, STAGE_COUNT } from '../utils/steps';

export default function StepProgress({ step }) {
    const theme = useTheme();
    const stage = getStage(step);

    if (stage === 0) {
        return <View style={styles.progress} />;
    }
    return (
        <View
            accessible
            role="img"
            aria-label={getText('firstRun.progress', { step: stage, total: STAGE_COUNT })}
            style={styles.progress}
        >
            {range(STAGE_COUNT).map((index) => (
                <View
                    key={index}
                    style={[styles.mark, { backgroundColor: index < stage ? theme.accent : theme.fillStrong }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { height: 5, marginBottom: 6, flexDirection: 'row', gap: 6 },
    mark: { width: 34, borderRadius: 3 },
});
