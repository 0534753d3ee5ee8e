import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconChip from '../../../components/IconChip';
import { CARD_RADIUS } from '../../../constants/metrics';
import useTheme from '../../../hooks/useTheme';
import { applyAlpha } from '../../../utils/color';
import { getText } from '../../../utils/i18n';
import { PREMIUM_FEATURES } from '../utils/premiumFeatures';

/** Describes `highlightedFeature`, the one that the owner asked for, and lists the others. */
export default function PremiumFeatureList({ highlightedFeature }) {
    const theme = useTheme();
    const otherFeatures = Object.keys(PREMIUM_FEATURES).filter((feature) => feature !== highlightedFeature);

    return (
        <>
            <LinearGradient
                colors={[applyAlpha(theme.accent, 0.3), applyAlpha(theme.accent, 0.08)]}
                start={[0, 0]}
                end={[1, 1]}
                style={styles.highlight}
            >
                <IconChip icon={PREMIUM_FEATURES[highlightedFeature]} size={60} isActive />
                <View style={styles.text}>
                    <AppText variant="title" size={20}>
                        {getText(`premium.features.${highlightedFeature}.title`)}
                    </AppText>
                    <AppText size={15}>{getText(`premium.features.${highlightedFeature}.description`)}</AppText>
                </View>
            </LinearGradient>
            <View style={styles.list}>
                {otherFeatures.map((feature) => (
                    <View key={feature} style={styles.item}>
                        <Icon name={PREMIUM_FEATURES[feature]} size={22} color={theme.accentText} />
                        <AppText size={15} style={styles.text}>
                            {getText(`premium.features.${feature}.title`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    highlight: { padding: 20, borderRadius: CARD_RADIUS, flexDirection: 'row', alignItems: 'center', gap: 16 },
    list: { paddingHorizontal: 12, flexDirection: 'row', flexWrap: 'wrap', gap: 14 },
    item: { flexGrow: 1, flexBasis: 230, flexDirection: 'row', alignItems: 'center', gap: 12 },
    text: { flex: 1, gap: 4 },
});
