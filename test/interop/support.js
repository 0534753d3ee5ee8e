import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';

import { runCommand } from '../../dev/mediaServer/childProcesses';
import { encodeSource } from '../../dev/mediaServer/encodeSource';
import { startMediamtx } from '../../dev/mediaServer/startMediamtx';

const H264_OPTIONS = '-c:v libx264 -preset ultrafast';
// Noise substitution is random, so two decodings of one frame would differ.
const AAC_OPTIONS = '-c:a aac -aac_pns 0 -aac_coder fast';
const SOURCES = {
    h264: { videoOptions: H264_OPTIONS },
    h264Sliced: { videoOptions: '-c:v libx264 -preset veryfast -bf 0 -slices 4' },
    h265: { videoOptions: '-c:v libx265 -preset ultrafast -x265-params bframes=0:log-level=error' },
    mpeg4: { videoOptions: '-c:v mpeg4' },
    pcmu: { videoOptions: H264_OPTIONS, audioOptions: '-c:a pcm_mulaw -ar 8000' },
    pcma: { videoOptions: H264_OPTIONS, audioOptions: '-c:a pcm_alaw -ar 8000' },
    aacMono: { videoOptions: H264_OPTIONS, audioOptions: `${AAC_OPTIONS} -ar 16000 -b:a 32k` },
    aacStereo: { videoOptions: H264_OPTIONS, audioOptions: `${AAC_OPTIONS} -ar 48000 -ac 2` },
};

const directory = mkdtempSync(path.join(os.tmpdir(), 'sconce-interop-'));
const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.kill())));
afterAll(() => rmSync(directory, { recursive: true }));

export const createTemporaryPath = (extension) => path.join(directory, `${uniqueId('file')}.${extension}`);

// A source outlasts a recording, so that no comparison crosses the end of the loop.
const getSourcePath = memoize((name) =>
    encodeSource(createTemporaryPath('mov'), { size: '320x180', framesPerSecond: 10, seconds: 60, ...SOURCES[name] }),
);

/** Serves one of SOURCES until the test ends. `options` are those of `startMediamtx`. */
export async function serveSource(name, options) {
    const sourcePath = await getSourcePath(name);
    const server = await startMediamtx({ directory, sourcePath, ...options });
    servers.push(server);
    return { ...server, sourcePath };
}

export async function inspectCamera(...args) {
    const { stdout } = await runCommand('npm', ['run', '-s', 'inspect:camera', '--', ...args]);
    return JSON.parse(stdout);
}

/** Decodes a file's video ('v') or audio ('a'), and resolves to the checksum of each frame. */
export async function listFrameChecksums(filePath, streamType) {
    const output = `-map 0:${streamType} -fps_mode passthrough -f framemd5 -`.split(' ');
    const { stdout } = await runCommand('ffmpeg', ['-v', 'error', '-xerror', '-i', filePath, ...output]);
    return stdout.match(/(?<=^\d.*, )[\da-f]{32}$/gm);
}

export async function decodeSamples(filePath, inputOptions = []) {
    const args = ['-v', 'error', ...inputOptions, '-i', filePath, '-vn', '-f', 's16le', '-'];
    return (await runCommand('ffmpeg', args, { encoding: 'buffer' })).stdout;
}
