import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import Button from '../../../components/controls/Button';
import TapGuard from '../../../components/overlay/TapGuard';
import { WHITE } from '../../../constants/colors';
import { ThemeContext } from '../../../hooks/useTheme';
import { applyAlpha } from '../../../utils/color';
import { getText } from '../../../utils/i18n';
import { createTheme } from '../../../utils/theme';
import { dismissAlerts, selectShownAlerts, useAlertStore } from '../alertStore';
import AlertDetails from './AlertDetails';

// An alert looks the same in both schemes and with any accent colour.
const ALERT_THEME = createTheme({ scheme: 'dark', accent: WHITE, hasPhoto: false });

export default function AlertScreen() {
    const insets = useSafeAreaInsets();
    const alerts = useAlertStore(useShallow(selectShownAlerts));

    if (alerts.length === 0) {
        return null;
    }
    const { kind, toneName } = alerts[0].hazard;
    const color = ALERT_THEME.tones[toneName];

    return (
        <ThemeContext value={ALERT_THEME}>
            <StatusBar style="light" />
            <TapGuard>
                <View
                    role="alertdialog"
                    aria-label={getText(`alerts.${kind}.title`)}
                    style={[
                        styles.screen,
                        {
                            backgroundColor: ALERT_THEME.mediaBackground,
                            paddingTop: insets.top,
                            paddingBottom: insets.bottom + 28,
                        },
                    ]}
                >
                    <LinearGradient
                        colors={[applyAlpha(color, 0.62), applyAlpha(color, 0.2)]}
                        style={StyleSheet.absoluteFill}
                    />
                    <ScrollView contentContainerStyle={styles.content}>
                        {alerts.map((alert, index) => (
                            <AlertDetails key={alert.id} alert={alert} isProminent={index === 0} />
                        ))}
                    </ScrollView>
                    <Button label={getText('common.dismiss')} onPress={dismissAlerts} style={styles.dismiss} />
                </View>
            </TapGuard>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, gap: 12 },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24, gap: 12 },
    dismiss: { alignSelf: 'center', minWidth: 260, minHeight: 60, borderRadius: 30 },
});
