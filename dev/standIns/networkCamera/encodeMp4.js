import {
    BufferTarget,
    CanvasSource,
    getFirstEncodableVideoCodec,
    Mp4OutputFormat,
    Output,
    QUALITY_HIGH,
} from 'mediabunny';

// Chromium builds without an H.264 encoder still have VP9.
const CODECS = ['avc', 'vp9'];

const roundDownToEven = (length) => length - (length % 2);

/** Encodes the JPEG files at `framePaths` as an MP4 with the first frame's size. */
export async function encodeMp4({ framePaths, outputPath, framesPerSecond }, files) {
    if (framePaths.length === 0) {
        throw new Error('framePaths must not be empty');
    }
    const loadFrame = async (path) => createImageBitmap(new Blob([await files.readBytes(path)]));

    const firstFrame = await loadFrame(framePaths[0]);
    const [width, height] = [firstFrame.width, firstFrame.height].map(roundDownToEven);
    firstFrame.close();

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { alpha: false });
    const codec = await getFirstEncodableVideoCodec(CODECS, { width, height });
    const source = new CanvasSource(canvas, { codec, bitrate: QUALITY_HIGH });
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
    output.addVideoTrack(source, { frameRate: framesPerSecond });
    await output.start();

    for (const [index, path] of framePaths.entries()) {
        const frame = await loadFrame(path);
        const scale = Math.min(width / frame.width, height / frame.height);
        const [frameWidth, frameHeight] = [frame.width * scale, frame.height * scale];
        context.clearRect(0, 0, width, height);
        context.drawImage(frame, (width - frameWidth) / 2, (height - frameHeight) / 2, frameWidth, frameHeight);
        frame.close();
        await source.add(index / framesPerSecond, 1 / framesPerSecond);
    }

    await output.finalize();
    await files.writeBytes(outputPath, new Uint8Array(output.target.buffer));
}
