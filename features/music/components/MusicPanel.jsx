import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SegmentedControl from '../../../components/controls/SegmentedControl';
import EmptyState from '../../../components/feedback/EmptyState';
import Sheet from '../../../components/overlay/Sheet';
import { SHEET_PADDING } from '../../../constants/metrics';
import useFormFactor from '../../../hooks/useFormFactor';
import useSheetContentWidth from '../../../hooks/useSheetContentWidth';
import { MUSIC_SECTIONS } from '../../../services/music/createMusic';
import { getText } from '../../../utils/i18n';
import usePlayer from '../hooks/usePlayer';
import Artwork from './Artwork';
import ItemGrid from './ItemGrid';
import PlayerControls from './PlayerControls';
import TrackInfo from './TrackInfo';

const MAX_SHEET_WIDTH = 760;
const ARTWORK_SIZE = 84;
const CONTROLS_WIDTH = 240;
const CONTROLS_HEIGHT = 60;
const GAP = 14;

export default function MusicPanel({ title, onClose }) {
    const player = usePlayer();
    const isPhone = useFormFactor() === 'phone';
    const [section, setSection] = useState(MUSIC_SECTIONS[0]);
    const contentWidth = useSheetContentWidth(MAX_SHEET_WIDTH);
    const trackWidth = contentWidth - ARTWORK_SIZE - GAP - (isPhone ? 0 : CONTROLS_WIDTH + GAP);
    const options = MUSIC_SECTIONS.map((value) => ({ value, label: getText(`music.sections.${value}`) }));

    return (
        <Sheet title={title} maxWidth={MAX_SHEET_WIDTH} hasOwnList onClose={onClose}>
            {player.status === 'ready' ? (
                <>
                    <View style={styles.player}>
                        <Artwork artworkId={player.track?.artworkId} size={ARTWORK_SIZE} />
                        <TrackInfo player={player} width={trackWidth} height={ARTWORK_SIZE} />
                        <PlayerControls
                            player={player}
                            width={isPhone ? contentWidth : CONTROLS_WIDTH}
                            height={CONTROLS_HEIGHT}
                        />
                    </View>
                    <SegmentedControl
                        label={getText('music.browse')}
                        options={options}
                        value={section}
                        onChange={setSection}
                        style={styles.sections}
                    />
                    <ItemGrid key={section} section={section} player={player} width={contentWidth} />
                </>
            ) : (
                <EmptyState icon="music-off" title={getText(`music.status.${player.status}`)} />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    player: {
        paddingHorizontal: SHEET_PADDING,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP,
    },
    sections: { marginHorizontal: SHEET_PADDING, marginVertical: 16 },
});
