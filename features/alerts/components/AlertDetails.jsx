import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import { CARD_RADIUS, MAX_CONTENT_WIDTH } from '../../../constants/metrics';
import useDevice from '../../../hooks/useDevice';
import useFormFactor from '../../../hooks/useFormFactor';
import useTheme from '../../../hooks/useTheme';
import { formatTime } from '../../../utils/format';
import { getText } from '../../../utils/i18n';
import DisarmButton from './DisarmButton';

const PROMINENT_SIZES = {
    tablet: { icon: 136, title: 76, room: 46, advice: 22 },
    phone: { icon: 104, title: 40, room: 28, advice: 17 },
};

/** Says what tripped and where: at full size if `isProminent`, and otherwise as a card. */
export default function AlertDetails({ alert: { hazard, deviceId, raisedAt }, isProminent }) {
    const theme = useTheme();
    const sizes = PROMINENT_SIZES[useFormFactor()];
    const snapshot = useDevice(deviceId);
    const title = getText(`alerts.${hazard.kind}.title`);
    const roomName = snapshot.device?.roomName ?? '';
    const sourceText = [
        snapshot.device?.name,
        formatTime(raisedAt),
        snapshot.status === 'unreachable' && getText('status.noResponse'),
    ]
        .filter(Boolean)
        .join(' · ');

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title}, ${roomName}`);
    }, [title, roomName]);

    const action = hazard.kind === 'alarm' && <DisarmButton snapshot={snapshot} />;

    if (isProminent) {
        return (
            <View style={styles.prominent}>
                <IconChip isActive icon={hazard.icon} size={sizes.icon} color={theme.text} style={styles.icon} />
                <AppText role="heading" weight="bold" size={sizes.title} allowFontScaling={false} style={styles.text}>
                    {title}
                </AppText>
                <AppText size={sizes.room} style={styles.text}>
                    {roomName}
                </AppText>
                <AppText size={17} style={styles.text}>
                    {sourceText}
                </AppText>
                <AppText size={sizes.advice} style={[styles.text, styles.advice]}>
                    {getText(`alerts.${hazard.kind}.advice`)}
                </AppText>
                {action}
            </View>
        );
    }
    return (
        <View style={[styles.card, { backgroundColor: theme.fill }]}>
            <IconChip isActive icon={hazard.icon} size={48} color={theme.tones[hazard.toneName]} />
            <View style={styles.cardText}>
                <AppText role="heading" variant="title" size={20}>
                    {title}
                </AppText>
                <AppText size={17}>{roomName}</AppText>
                <AppText variant="caption">{sourceText}</AppText>
            </View>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    prominent: { alignSelf: 'stretch', alignItems: 'center', marginBottom: 16, gap: 6 },
    icon: { marginBottom: 18 },
    text: { textAlign: 'center' },
    advice: { maxWidth: MAX_CONTENT_WIDTH, marginVertical: 18 },
    card: {
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        padding: 14,
        borderRadius: CARD_RADIUS,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 14,
    },
    cardText: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
