import { runCommand } from './childProcesses';

/**
 * Encodes a moving test pattern with a keyframe a second, and noise if `audioOptions` is given.
 * `videoOptions` and `audioOptions` are space-separated ffmpeg output options. Resolves to `outputPath`.
 */
export async function encodeSource(outputPath, { size, framesPerSecond, seconds, videoOptions, audioOptions = '-an' }) {
    const inputs = `-f lavfi -i testsrc2=size=${size}:rate=${framesPerSecond} -f lavfi -i anoisesrc=seed=1`;
    const options = `-v error ${inputs} -t ${seconds} -g ${framesPerSecond} ${videoOptions} ${audioOptions}`;
    await runCommand('ffmpeg', [...options.split(' '), outputPath]);
    return outputPath;
}
