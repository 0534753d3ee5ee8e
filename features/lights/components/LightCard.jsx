import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import IconChip from '../../../components/IconChip';
import TileFrame from '../../../components/tile/TileFrame';
import { DEFAULT_ACCENT } from '../../../constants/colors';
import useTheme, { ThemeContext } from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { playLightHaptic } from '../../../utils/haptics';
import { fitFontSize } from '../../../utils/textFit';
import { createTheme } from '../../../utils/theme';
import definition from '../definition';
import useLight from '../hooks/useLight';
import { toggleLight } from '../lightActions';
import { getFillColor, getLightsColor } from '../utils/lampColor';
import { getLightLayout } from '../utils/lightLayout';
import {
    describeLights,
    describeMembers,
    formatLightValue,
    getLightLevel,
    hasAdjustments,
    summarizeLights,
} from '../utils/lightState';
import LightPanelButton from './LightPanelButton';

/** A card that is on is light in both schemes, because a translucent warm colour over a dark card looks brown. */
const LIT_THEME = createTheme({ scheme: 'light', accent: DEFAULT_ACCENT, hasPhoto: true });

export default function LightCard({ tile }) {
    const appTheme = useTheme();
    const metrics = useTile();
    const [id] = tile.accessoryIds;
    const { device, snapshots } = useLight(id);
    const title = useTileTitle(tile);
    const { isRow, isTall, buttonSize, chipSize, gap, textWidth, valueSize, titleSize } = getLightLayout(metrics);
    const summary = summarizeLights(snapshots);
    const { isOn } = summary;
    const theme = isOn ? LIT_THEME : appTheme;
    const color = tile.colour ?? getLightsColor(snapshots, theme);
    const valueText = formatLightValue(summary);
    const memberText = describeMembers(summary);
    const isCrowded = Boolean(memberText) && !isRow && !isTall;
    const fraction = getLightLevel(summary) / 100;
    const fillScale = metrics.sliderAxis === 'vertical' ? { scaleY: fraction } : { scaleX: fraction };
    const fillStyle = { backgroundColor: getFillColor(color), transform: [fillScale] };

    function handlePress() {
        toggleLight(id);
        playLightHaptic();
    }

    return (
        <ThemeContext value={theme}>
            <TileFrame
                title={title}
                stateText={describeLights(summary)}
                snapshots={snapshots}
                tint={isOn ? color : undefined}
                underlay={fraction > 0 && <View style={[styles.fill, fillStyle]} />}
                indicatorInset={buttonSize - 6}
                hasControls
                onPress={handlePress}
            >
                <View
                    aria-hidden
                    style={[styles.content, isRow && styles.row, isRow && isTall && styles.indented, { gap }]}
                >
                    <IconChip
                        icon={tile.icon || definition.getDeviceIcon(device)}
                        size={isCrowded ? chipSize - 6 : chipSize}
                        color={theme.elevated}
                        isActive={isOn}
                    />
                    <View style={{ maxWidth: textWidth }}>
                        <AppText
                            size={fitFontSize(valueText, textWidth, valueSize)}
                            weight="bold"
                            isNumeric
                            numberOfLines={1}
                        >
                            {valueText}
                        </AppText>
                        <AppText
                            size={titleSize}
                            isSecondary={!isOn}
                            numberOfLines={isTall || (isRow && !memberText) ? 2 : 1}
                        >
                            {title}
                        </AppText>
                        {memberText && (
                            <AppText
                                size={fitFontSize(memberText, textWidth, titleSize * 0.85)}
                                weight="bold"
                                numberOfLines={1}
                            >
                                {memberText}
                            </AppText>
                        )}
                    </View>
                </View>
                {hasAdjustments(snapshots) && <LightPanelButton id={id} title={title} size={buttonSize} isOn={isOn} />}
            </TileFrame>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1, transformOrigin: 'left bottom' },
    content: { flex: 1, justifyContent: 'space-between', pointerEvents: 'none' },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
    indented: { paddingLeft: '4%' },
});
