import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

function drawPicture(canvas, picture) {
    if (canvas.width !== picture.displayWidth || canvas.height !== picture.displayHeight) {
        canvas.width = picture.displayWidth;
        canvas.height = picture.displayHeight;
    }
    canvas.getContext('2d', { alpha: false }).drawImage(picture, 0, 0);
}

export default function CanvasVideoView({ decoder, contentFit = 'contain', style }) {
    const canvasRef = useRef(null);

    useLayoutEffect(() => {
        const canvas = canvasRef.current;
        const detachRenderer = decoder?.attachRenderer((picture) => drawPicture(canvas, picture));
        return () => {
            detachRenderer?.();
            canvas.width = 0;
        };
    }, [decoder]);

    return (
        <View style={[styles.container, style]}>
            <canvas ref={canvasRef} data-testid="video-canvas" style={{ ...CANVAS_STYLE, objectFit: contentFit }} />
        </View>
    );
}

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

const styles = StyleSheet.create({
    container: { overflow: 'hidden' },
});
