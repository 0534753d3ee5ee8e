import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { estimateTextWidth, fitFontSize } from '../../../utils/textFit';

function getTextLayout(title, width, height) {
    const maxTitleSize = Math.min(height * 0.3, width * 0.14, 40);
    const titleSize = Math.floor(Math.max(fitFontSize(title, width, maxTitleSize), maxTitleSize * 0.72, 14));
    const subtitleSize = Math.max(11, Math.round(titleSize * 0.45 + 5));
    const captionSize = Math.max(11, Math.round(subtitleSize * 0.75));
    const freeHeight = height - getLineHeight(subtitleSize);
    const isTitleWrapped = estimateTextWidth(title, titleSize) > width && freeHeight >= 2 * getLineHeight(titleSize);
    const titleLineCount = isTitleWrapped ? 2 : 1;
    const spareHeight = freeHeight - titleLineCount * getLineHeight(titleSize);
    return {
        titleSize,
        subtitleSize,
        captionSize,
        titleLineCount,
        fitsSubtitle: spareHeight >= 0,
        fitsCaption: spareHeight >= getLineHeight(captionSize),
    };
}

/** The track's title, with its artist and `caption` where there is room. A refusal replaces the last line. */
export default function TrackInfo({ player, caption, captionColor, width, height }) {
    const theme = useTheme();
    const { track, isRefused } = player;
    const title = track ? track.title : getText(player.isPlaying ? 'music.playing' : 'music.idle');
    const layout = getTextLayout(title, width, height);

    return (
        <View style={[styles.info, { width, minHeight: height }]}>
            {layout.fitsCaption && Boolean(caption) && (
                <AppText size={layout.captionSize} weight="bold" color={captionColor} numberOfLines={1}>
                    {caption}
                </AppText>
            )}
            {(layout.fitsSubtitle || !isRefused) && (
                <AppText size={layout.titleSize} weight="bold" numberOfLines={layout.titleLineCount}>
                    {title}
                </AppText>
            )}
            {layout.fitsSubtitle && !isRefused && (
                <AppText size={layout.subtitleSize} isSecondary numberOfLines={1}>
                    {track ? track.subtitle : getText('music.choose')}
                </AppText>
            )}
            {isRefused && (
                <AppText
                    role="alert"
                    size={layout.subtitleSize}
                    weight="bold"
                    color={theme.errorText}
                    numberOfLines={1}
                >
                    {getText('music.refused')}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    info: { justifyContent: 'center', pointerEvents: 'none' },
});
