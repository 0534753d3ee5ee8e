import { useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import doorImage from '../../clips/door.jpg';
import gardenImage from '../../clips/garden.jpg';
import { IDLE_CAMERA_STATE } from './createInMemoryCameras';

const ASPECT_RATIO = 16 / 9;

/** Creates the stand-in for the native camera view. It is empty until its camera has a snapshot or a stream. */
export function createCameraView(cameraStore) {
    return function CameraView({ cameraId, mode, contentFit = 'cover', onAspectRatioChange, style }) {
        const source = useStore(cameraStore, (cameras) => {
            const { isStreaming, snapshotCount } = cameras[cameraId] ?? IDLE_CAMERA_STATE;
            if (mode === 'live' && isStreaming) {
                return 'stream';
            }
            return snapshotCount > 0 ? 'snapshot' : null;
        });
        const reportAspectRatio = useEffectEvent(() =>
            onAspectRatioChange?.({ nativeEvent: { aspectRatio: ASPECT_RATIO } }),
        );

        useEffect(() => {
            if (source) {
                reportAspectRatio();
            }
        }, [source]);

        return (
            <View style={style}>
                {source && (
                    <Image
                        aria-hidden
                        testID={`home-camera-${source}`}
                        source={cameraId.includes('garden') ? gardenImage : doorImage}
                        resizeMode={contentFit}
                        style={styles.image}
                    />
                )}
            </View>
        );
    };
}

const styles = StyleSheet.create({
    image: { width: '100%', height: '100%' },
});
