// Renders groundFloor.png into this directory with the path tracer of dev/clips. Needs ffmpeg.
// Usage: npx tsx dev/demo/floorPlan/renderGroundFloor.js
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { buildHierarchy } from '../../clips/renderer/boundingVolumes';
import { createMaterial } from '../../clips/renderer/materials';
import { renderView } from '../../clips/renderer/renderView';
import { createRooms } from './rooms';
import { createStructure } from './structure';

const QUALITY = { width: 1680, height: 1248, sampleCount: 6 };
const VIEW = {
    position: [10.6, 24, 23.6],
    target: [6.6, 0, 5],
    fieldOfView: 31.8,
    sunDirection: [0.62, 1, 0.3],
    exposure: 0.3,
};
/** In the matte, the black house is darker than this and any pixel that includes sky is brighter. */
const MATTE_THRESHOLD = 50;
/** Mutes the colours so that lamp glows stand out, then reduces them to a palette, which keeps the file small. */
const FILTERS = 'hue=s=0.8,split[a][b];[a]palettegen[p];[b][p]paletteuse=dither=none';

const faces = [createStructure(), createRooms()].flat(Infinity);
const matteMaterial = createMaterial('#000000');
const matteFaces = faces.map((face) => ({ ...face, material: matteMaterial }));
const { pixels: colors } = renderView(buildHierarchy(faces), VIEW, QUALITY);
const { pixels: matte } = renderView(buildHierarchy(matteFaces), VIEW, { ...QUALITY, sampleCount: 3 });

const input = Buffer.alloc(QUALITY.width * QUALITY.height * 4);
for (let index = 0; index < QUALITY.width * QUALITY.height; index += 1) {
    if (matte[index * 3] < MATTE_THRESHOLD) {
        input.set([...colors.subarray(index * 3, index * 3 + 3), 255], index * 4);
    }
}
const inputOptions = `-y -v error -f rawvideo -pix_fmt rgba -s ${QUALITY.width}x${QUALITY.height} -i -`.split(' ');
const outputPath = path.join(__dirname, 'groundFloor.png');
execFileSync('ffmpeg', [...inputOptions, '-vf', FILTERS, '-update', '1', outputPath], { input });
