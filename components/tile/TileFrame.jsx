import { Pressable, StyleSheet, View } from 'react-native';

import { CARD_INNER_RADIUS, CARD_RADIUS } from '../../constants/metrics';
import useTheme from '../../hooks/useTheme';
import useTile from '../../hooks/useTile';
import { applyAlpha } from '../../utils/color';
import { getText } from '../../utils/i18n';
import TileIndicators from './TileIndicators';
import TileMessage from './TileMessage';

const NO_SNAPSHOTS = [];

function haveStatus(snapshots, statuses) {
    return snapshots.length > 0 && snapshots.every((snapshot) => statuses.includes(snapshot.status));
}

/**
 * The card of a tile. From `snapshots` it shows the spinner, a refusal and low battery, and it replaces the
 * children with "No response" or "Not found" when that is true of every device.
 *
 * - `title` and `stateText` make the accessible name.
 * - `tint` colours the card; `underlay` is drawn behind the children, edge to edge.
 * - `hasControls`: the children contain controls, so the tile's own button is their sibling for assistive technology.
 * - `buttonProps` go to that button, for example `role` and `aria-checked`.
 * - `indicatorInset` moves the spinner and the battery icon left, clear of a control in that corner.
 */
export default function TileFrame({
    title,
    stateText,
    snapshots = NO_SNAPSHOTS,
    tint,
    underlay,
    isPadded = true,
    hasControls = false,
    buttonProps,
    indicatorInset = 0,
    onPress,
    children,
}) {
    const theme = useTheme();
    const { padding, onRelink } = useTile();
    const cardStyle = [styles.card, { backgroundColor: theme.card, borderColor: theme.border }];

    if (haveStatus(snapshots, ['notFound'])) {
        const message = getText('status.notFound');
        const actionLabel = getText('status.relink');
        return (
            <TileFrame title={title} stateText={`${message}, ${actionLabel}`} onPress={onRelink}>
                <TileMessage icon="link-variant-off" title={title} message={message} actionLabel={actionLabel} />
            </TileFrame>
        );
    }
    if (haveStatus(snapshots, ['unreachable', 'notFound'])) {
        const message = getText('status.noResponse');
        return (
            <TileFrame title={title} stateText={message}>
                <TileMessage icon="access-point-off" title={title} message={message} isError />
            </TileFrame>
        );
    }

    const label = [title, stateText].filter(Boolean).join(', ');
    const style = [cardStyle, isPadded ? { padding } : styles.clipped, tint && { borderColor: applyAlpha(tint, 0.4) }];
    const accessibleButtonProps = { role: 'button', 'aria-label': label, ...buttonProps };
    const content = (
        <>
            {(tint || underlay) && (
                <View
                    style={[
                        styles.underlay,
                        underlay && isPadded && styles.clipped,
                        tint && { backgroundColor: applyAlpha(tint, 0.14) },
                    ]}
                >
                    {underlay}
                </View>
            )}
            {onPress && hasControls && (
                <Pressable {...accessibleButtonProps} onPress={onPress} style={StyleSheet.absoluteFill} />
            )}
            {children}
            <TileIndicators snapshots={snapshots} inset={indicatorInset} />
        </>
    );

    if (!onPress) {
        return (
            <View role="group" aria-label={label} accessible={!hasControls} style={style}>
                {content}
            </View>
        );
    }
    return (
        <Pressable
            {...(hasControls ? { accessible: false, tabIndex: -1 } : accessibleButtonProps)}
            onPress={onPress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
        >
            {content}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // A rounded clip costs an offscreen pass, so only what reaches the card's edges has one.
    card: { flex: 1, borderRadius: CARD_RADIUS, borderWidth: 1 },
    underlay: { position: 'absolute', inset: 0, borderRadius: CARD_INNER_RADIUS, pointerEvents: 'none' },
    clipped: { overflow: 'hidden' },
    pressed: { opacity: 0.75 },
});
