import { Circle, G, Rect } from 'react-native-svg';

import useTheme from '../../../hooks/useTheme';
import { LOCK_STATES } from '../../access/utils/accessStates';

const EXTENSIONS = { [LOCK_STATES.unlocked]: 0, [LOCK_STATES.jammed]: 0.4, [LOCK_STATES.locked]: 1 };

/** A deadbolt between a door and its frame, for a 200 by 110 view box. The bolt is omitted while its state is unknown. */
export default function BoltDrawing({ values, color }) {
    const theme = useTheme();
    const extension = EXTENSIONS[values.currentLockState];
    const plateProps = { fill: theme.elevated, stroke: theme.fillStrong };

    return (
        <G>
            <Rect x={-400} y={-300} width={524} height={710} fill={theme.fill} />
            <Rect x={140} y={-300} width={460} height={710} fill={theme.fill} />
            <Rect x={140} y={25} width={38} height={60} rx={9} {...plateProps} />
            <Rect x={140} y={41} width={29} height={28} rx={6} fill={theme.fillStrong} />
            {extension !== undefined && (
                <Rect x={66 + 39 * extension} y={45} width={60} height={20} rx={4} fill={color} />
            )}
            <Rect x={22} y={15} width={102} height={80} rx={18} {...plateProps} />
            <Circle cx={68} cy={55} r={27} fill={theme.fill} stroke={color} strokeWidth={3.5} />
            {extension !== undefined && (
                <Rect
                    x={62}
                    y={36}
                    width={12}
                    height={38}
                    rx={6}
                    fill={theme.text}
                    transform={`rotate(${90 * extension} 68 55)`}
                />
            )}
        </G>
    );
}
