import times from 'lodash/times';
import { G, Path, Rect } from 'react-native-svg';

import useTheme from '../../../hooks/useTheme';
import { DOOR_STATES } from '../../access/utils/accessStates';

const PANEL_COUNTS = {
    [DOOR_STATES.open]: 1,
    [DOOR_STATES.opening]: 3,
    [DOOR_STATES.stopped]: 3,
    [DOOR_STATES.closing]: 4,
    [DOOR_STATES.closed]: 6,
};

/** A sectional door, for a 200 by 110 view box. While its position is unknown, the panels are only outlined. */
export default function GateDrawing({ values, color }) {
    const theme = useTheme();
    const panelCount = PANEL_COUNTS[values.currentDoorState];
    const panelProps = panelCount ? { fill: color } : { fill: 'none', stroke: color, strokeDasharray: '2 3' };

    return (
        <G>
            <Rect x={-400} y={100} width={1000} height={300} fill={theme.fill} />
            <Path d="M38 100V30L100 11l62 19v70z" fill={theme.elevated} stroke={theme.fillStrong} />
            <Path
                d="M30 32.5 100 11l70 21.5"
                fill="none"
                stroke={theme.textSecondary}
                strokeWidth={4}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Rect x={52} y={38} width={96} height={62} rx={2} fill={theme.fill} />
            {times(panelCount ?? PANEL_COUNTS[DOOR_STATES.closed], (index) => (
                <Rect key={index} x={54} y={40 + index * 10} width={92} height={8.5} rx={2} {...panelProps} />
            ))}
        </G>
    );
}
