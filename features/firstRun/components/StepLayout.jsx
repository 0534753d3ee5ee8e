import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import useFormFactor from '../../../hooks/useFormFactor';
import { getText } from '../../../utils/i18n';
import StepArtwork from './StepArtwork';
import StepProgress from './StepProgress';

const MIN_ARTWORK_SIZE = 140;
/** The heights that a phone reserves below the artwork: for the text and buttons, and for `children`. */
const PHONE_CONTENT_HEIGHT = 420;
const PHONE_CHILDREN_HEIGHT = 80;

/** The artwork and text of `step`, followed by `children` and the buttons in `actions`. */
export default function StepLayout({ step, actions, children }) {
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const isTablet = useFormFactor() === 'tablet';
    const reservedHeight = insets.top + insets.bottom + PHONE_CONTENT_HEIGHT + (children ? PHONE_CHILDREN_HEIGHT : 0);
    const phoneArtworkHeight = Math.max(MIN_ARTWORK_SIZE, height - reservedHeight);
    const safeArea = { paddingTop: insets.top, paddingBottom: insets.bottom };

    const explanation = (
        <View style={styles.explanation}>
            <StepProgress step={step} />
            <AppText role="heading" variant="display" size={isTablet ? 44 : 30}>
                {getText(`firstRun.${step}.title`)}
            </AppText>
            <AppText isSecondary size={isTablet ? 19 : 17} style={styles.text}>
                {getText(`firstRun.${step}.text`)}
            </AppText>
            {children}
        </View>
    );

    if (isTablet) {
        return (
            <View style={[styles.tabletScreen, safeArea]}>
                <View style={styles.tabletArtwork}>
                    <StepArtwork step={step} size={Math.min(width * 0.46, height * 0.72)} />
                </View>
                <ScrollView style={styles.tabletPane} contentContainerStyle={styles.tabletContent}>
                    <View style={styles.tabletExplanation}>{explanation}</View>
                    <View style={styles.actions}>{actions}</View>
                </ScrollView>
            </View>
        );
    }
    return (
        <View style={[styles.phoneScreen, safeArea]}>
            <ScrollView contentContainerStyle={styles.phoneContent}>
                <StepArtwork step={step} size={Math.min(width - 48, phoneArtworkHeight)} />
                {explanation}
            </ScrollView>
            <View style={[styles.actions, styles.phoneActions]}>{actions}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    explanation: { alignSelf: 'stretch', gap: 14 },
    text: { marginBottom: 4 },
    // The minimum heights keep the main button in one position from step to step.
    actions: { minHeight: 110, gap: 6 },
    tabletExplanation: { minHeight: 250 },
    tabletScreen: { flex: 1, flexDirection: 'row' },
    tabletArtwork: { flex: 1.15, alignItems: 'center', justifyContent: 'center' },
    tabletPane: { flex: 1 },
    tabletContent: { flexGrow: 1, maxWidth: 480, justifyContent: 'center', padding: 24, gap: 24 },
    phoneScreen: { flex: 1 },
    phoneContent: { alignItems: 'center', padding: 24, gap: 24 },
    phoneActions: { marginHorizontal: 24, marginVertical: 8 },
});
