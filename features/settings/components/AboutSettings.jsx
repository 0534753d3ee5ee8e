import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Logo from '../../../components/Logo';
import { getText } from '../../../utils/i18n';
import CrashReportSettings from '../../crashReports/components/CrashReportSettings';

const PRIVACY_ICONS = {
    account: 'account-off',
    video: 'cctv',
    frontCamera: 'camera-front-variant',
    weather: 'weather-partly-cloudy',
    secrets: 'key-variant',
};
const CREDITS = {
    weather: 'MET Norway',
    font: 'Inter',
    icons: 'Material Design Icons',
    framework: 'React Native, Expo',
};

export default function AboutSettings() {
    const { name, version } = Constants.expoConfig;

    return (
        <>
            <View style={styles.identity}>
                <Logo size={88} />
                <AppText variant="title" style={styles.name}>
                    {name}
                </AppText>
                <AppText variant="label" isSecondary>
                    {getText('settings.about.version', { version })}
                </AppText>
            </View>
            <ListSection title={getText('settings.about.privacyTitle')}>
                {Object.entries(PRIVACY_ICONS).map(([topic, icon]) => (
                    <ListRow
                        key={topic}
                        icon={icon}
                        title={getText(`settings.about.privacy.${topic}.title`)}
                        subtitle={getText(`settings.about.privacy.${topic}.text`)}
                    />
                ))}
            </ListSection>
            <CrashReportSettings />
            <ListSection title={getText('settings.about.creditsTitle')}>
                {Object.entries(CREDITS).map(([topic, title]) => (
                    <ListRow key={topic} title={title} subtitle={getText(`settings.about.credits.${topic}`)} />
                ))}
            </ListSection>
        </>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: 2 },
    name: { marginTop: 10 },
});
