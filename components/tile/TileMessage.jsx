import { StyleSheet, View } from 'react-native';

import useTheme from '../../hooks/useTheme';
import useTile from '../../hooks/useTile';
import { estimateLineCount } from '../../utils/textFit';
import AppText from '../AppText';
import Icon from '../Icon';

/** Fills a TileFrame with the reason that it has nothing to show. `actionLabel` says what a tap on the tile does. */
export default function TileMessage({ icon, title, message, actionLabel, isError }) {
    const theme = useTheme();
    const { scale, contentWidth, contentHeight } = useTile();
    const messageSize = Math.round(13.5 * scale);
    const captionSize = Math.max(11, Math.round(12 * Math.sqrt(scale)));
    const messageLineCount = estimateLineCount(message, contentWidth, messageSize);
    const lineCount = messageLineCount + [title, actionLabel].filter(Boolean).length;
    const iconSize = Math.round(24 * scale);
    const spareHeight = contentHeight - iconSize - lineCount * messageSize * 1.4;

    return (
        <View style={[styles.container, { gap: scale }]}>
            {spareHeight >= 0 && (
                <Icon
                    name={icon}
                    size={iconSize}
                    color={isError ? theme.errorText : theme.textSecondary}
                    style={{ marginBottom: Math.min(spareHeight / 4, 6 * scale) }}
                />
            )}
            <AppText size={messageSize} weight="bold" numberOfLines={3} style={styles.text}>
                {message}
            </AppText>
            {title ? (
                <AppText size={captionSize} isSecondary numberOfLines={1} style={styles.text}>
                    {title}
                </AppText>
            ) : null}
            {actionLabel ? (
                <AppText
                    size={captionSize}
                    weight="bold"
                    color={theme.accentText}
                    numberOfLines={1}
                    style={styles.text}
                >
                    {actionLabel}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    text: { textAlign: 'center', maxWidth: '100%' },
});
