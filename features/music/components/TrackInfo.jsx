import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { getLineHeight } from '../../../constants/typography';
import useTheme from '../../../hooks/useTheme';
import { getText } from '../../../utils/i18n';
import { estimateTextWidth } from '../../../utils/textFit';

/** The track's title above its artist, or above a refusal. `caption` stands above both where there is room. */
export default function TrackInfo({ player, caption, captionColor, width, height }) {
    const theme = useTheme();
    const { track, isRefused } = player;
    const title = track ? track.title : getText(player.isPlaying ? 'music.playing' : 'music.idle');
    const titleSize = Math.floor(clamp(Math.min(height * 0.3, width * 0.14), 14, 40));
    const subtitleSize = Math.max(11, Math.round(titleSize * 0.45 + 5));
    const captionSize = Math.max(11, Math.round(subtitleSize * 0.75));
    const freeHeight = height - getLineHeight(subtitleSize);
    const isTitleWrapped = estimateTextWidth(title, titleSize) > width && freeHeight >= 2 * getLineHeight(titleSize);
    const titleLineCount = isTitleWrapped ? 2 : 1;
    const hasCaption =
        Boolean(caption) && freeHeight - titleLineCount * getLineHeight(titleSize) >= getLineHeight(captionSize);

    return (
        <View style={[styles.info, { width, minHeight: height }]}>
            {hasCaption && (
                <AppText size={captionSize} weight="bold" color={captionColor} numberOfLines={1}>
                    {caption}
                </AppText>
            )}
            <AppText size={titleSize} weight="bold" numberOfLines={titleLineCount}>
                {title}
            </AppText>
            {isRefused ? (
                <AppText role="alert" size={subtitleSize} weight="bold" color={theme.errorText} numberOfLines={1}>
                    {getText('music.refused')}
                </AppText>
            ) : (
                <AppText size={subtitleSize} isSecondary numberOfLines={1}>
                    {track ? track.subtitle : getText('music.choose')}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    info: { justifyContent: 'center', pointerEvents: 'none' },
});
