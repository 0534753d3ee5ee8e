// SCAFFOLD
export default function CameraSettings() {
    return null;
}
