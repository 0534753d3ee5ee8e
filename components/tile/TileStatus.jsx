import TileFrame from './TileFrame';
import TileMessage from './TileMessage';

/** A whole tile that shows `message` above any `children`. `actionLabel` says what `onPress` does. */
export default function TileStatus({ icon, title, message, actionLabel, onPress, children }) {
    return (
        <TileFrame title={title} stateText={[message, actionLabel].filter(Boolean).join(', ')} onPress={onPress}>
            <TileMessage icon={icon} message={message} actionLabel={actionLabel} />
            {children}
        </TileFrame>
    );
}
