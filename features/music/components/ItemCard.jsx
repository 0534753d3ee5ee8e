import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/controls/Touchable';
import { getText } from '../../../utils/i18n';
import Artwork from './Artwork';

/** The cover of a playlist, album or station, which a tap plays. `titleLineCount` may be 0. */
export default function ItemCard({ item, player, size, titleLineCount, hasSubtitle }) {
    return (
        <Touchable
            label={getText('music.playItem', { title: item.title })}
            onPress={() => player.playItem(item.id)}
            style={{ width: size }}
        >
            <Artwork artworkId={item.artworkId} size={size} isBusy={player.pendingItemId === item.id} />
            {titleLineCount > 0 && (
                <AppText variant="caption" weight="bold" numberOfLines={titleLineCount} style={styles.title}>
                    {item.title}
                </AppText>
            )}
            {hasSubtitle && (
                <AppText variant="caption" isSecondary numberOfLines={1}>
                    {item.subtitle}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    title: { marginTop: 5 },
});
