import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import useFormFactor from '../../../hooks/useFormFactor';
import useTheme from '../../../hooks/useTheme';
import { findLayout, listTiles } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { getText } from '../../../utils/i18n';
import { useLiveCamerasStore } from '../liveCamerasStore';

const isHomeCameraTile = (tile) => tile.kind === 'camera' && tile.accessoryIds.length > 0;

/** Switches every home camera between snapshots and live video. It is absent from a layout without one. */
export default function LiveCamerasButton() {
    const theme = useTheme();
    const formFactor = useFormFactor();
    const isLive = useLiveCamerasStore((state) => state.isLive);
    const hasHomeCamera = useConfigStore((config) =>
        listTiles({ layouts: [findLayout(config, formFactor)] }).some(isHomeCameraTile),
    );

    if (!hasHomeCamera) {
        return null;
    }
    const switchProps = {
        role: 'switch',
        'aria-checked': isLive,
        icon: isLive ? 'video' : 'video-outline',
        label: getText('camera.live'),
        onPress: () => useLiveCamerasStore.setState({ isLive: !isLive }),
    };
    if (formFactor === 'phone') {
        return (
            <IconButton
                color={isLive ? theme.onAccent : theme.textSecondary}
                backgroundColor={isLive ? theme.accent : 'transparent'}
                {...switchProps}
            />
        );
    }
    return <Button isCompact variant={isLive ? 'primary' : 'secondary'} {...switchProps} />;
}
