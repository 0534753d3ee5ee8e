import { useOverlayStore } from '../../../stores/overlayStore';
import OverlayLayer from './OverlayLayer';

export default function OverlayHost() {
    const overlays = useOverlayStore((state) => state.overlays);
    return overlays.map((overlay) => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === overlays.at(-1)} />
    ));
}
