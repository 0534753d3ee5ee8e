// Renders the stand-in cameras' clips and stills into this directory. Needs ffmpeg with libx264.
// Usage: npx tsx dev/clips/renderClips.js [FILE_NAME ...]
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import times from 'lodash/times';
import { animateFrame } from './renderer/animateFrame';
import { buildHierarchy } from './renderer/boundingVolumes';
import { createScene } from './renderer/createScene';
import { renderView } from './renderer/renderView';
import { VIEWS } from './renderer/views';

const QUALITY = { width: 960, height: 540, sampleCount: 14 };
const FRAMES_PER_SECOND = 15;
const FRAME_COUNT = 4 * FRAMES_PER_SECOND;
const STILL_OPTIONS = '-q:v 4 -pix_fmt yuvj420p -update 1';
const CLIP_OPTIONS = [
    '-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    '-c:v libx264 -profile:v main -preset slow -crf 26',
    `-x264-params keyint=${FRAMES_PER_SECOND}:scenecut=0:bframes=0:repeat-headers=1`,
].join(' ');

function encodeFrames(frames, outputOptions, outputPath) {
    const inputOptions = `-f rawvideo -pix_fmt rgb24 -s ${QUALITY.width}x${QUALITY.height} -r ${FRAMES_PER_SECOND}`;
    const options = `-y -v error ${inputOptions} -i - ${outputOptions}`.split(' ');
    const input = Buffer.concat(frames.map((frame) => Buffer.from(frame.buffer)));
    execFileSync('ffmpeg', [...options, outputPath], { input });
}

const fileNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VIEWS);
const hierarchy = buildHierarchy(createScene());

for (const fileName of fileNames) {
    if (!VIEWS[fileName]) {
        throw new Error(`FILE_NAME must be one of ${Object.keys(VIEWS).join(', ')}, got ${fileName}`);
    }
    const image = renderView(hierarchy, VIEWS[fileName], QUALITY);
    const outputPath = path.join(__dirname, fileName);
    if (fileName.endsWith('.jpg')) {
        encodeFrames([image.pixels], STILL_OPTIONS, outputPath);
    } else {
        const frames = times(FRAME_COUNT, (index) => animateFrame(image, index / FRAME_COUNT));
        encodeFrames(frames, CLIP_OPTIONS, outputPath);
    }
    console.log(`Wrote ${outputPath}`);
}
