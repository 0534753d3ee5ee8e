import { View } from 'react-native';

export function createCameraView() {
    return function CameraView({ style }) {
        return <View style={style} />;
    };
}
