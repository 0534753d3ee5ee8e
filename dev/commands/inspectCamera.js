import { parseArgs } from 'node:util';

import { MAX_ADDRESS_LENGTH, parseCameraAddress } from '../../services/camera/cameraAddress';
import { describeStream } from '../../services/rtsp/describeStream';
import { nodePlatform } from '../node/nodeSockets';
import { recordStream } from '../node/recordStream';

const USAGE =
    'Usage: npm run -s inspect:camera -- URL [--user U --password P] [--save FILE] [--save-audio FILE] [--seconds N]';
const OPTION_NAMES = ['user', 'password', 'save', 'save-audio', 'seconds'];
const DEFAULT_SECONDS = 5;
const MAX_SECONDS = 24 * 60 * 60;

const ADDRESS_ERRORS = {
    empty: 'URL is empty',
    tooLong: `URL exceeds ${MAX_ADDRESS_LENGTH} characters`,
    invalidCharacter: 'URL contains a line break or another control character',
    invalidScheme: 'URL must start with rtsp:// or rtsps://',
    invalidHost: 'URL has no valid host name or IP address',
    invalidPort: 'The port of URL must be a number from 1 to 65535',
    conflictingPasswords: 'URL contains two different passwords',
};
const OUTPUT_STATUSES = {
    ok: 'ok',
    loginRefused: 'login-refused',
    passwordNeeded: 'login-refused',
    notFound: 'not-found',
    unsupported: 'unsupported',
};

function readArguments() {
    const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' }]));
    // Strict mode would reject a password that starts with a hyphen.
    const { values, positionals } = parseArgs({ options, strict: false });
    for (const [name, value] of Object.entries(values)) {
        if (!OPTION_NAMES.includes(name)) {
            throw new Error(`Unknown option --${name}\n${USAGE}`);
        }
        if (typeof value !== 'string') {
            throw new Error(`--${name} needs a value\n${USAGE}`);
        }
    }
    if (positionals.length !== 1) {
        throw new Error(USAGE);
    }
    const address = parseCameraAddress(positionals[0]);
    if (address.error) {
        throw new Error(ADDRESS_ERRORS[address.error]);
    }
    const seconds = Number(values.seconds?.replace(',', '.') ?? DEFAULT_SECONDS);
    if (!(seconds > 0 && seconds <= MAX_SECONDS)) {
        throw new Error(`--seconds must be above 0 and at most ${MAX_SECONDS}`);
    }
    return {
        target: {
            url: address.url,
            username: values.user ?? address.username,
            password: values.password ?? address.password,
        },
        recording: { videoPath: values.save, audioPath: values['save-audio'], seconds },
    };
}

async function inspectCamera() {
    const { target, recording } = readArguments();
    const result =
        recording.videoPath || recording.audioPath
            ? await recordStream(nodePlatform, target, recording)
            : await describeStream(nodePlatform, target);

    // Explanations go to stderr, so that stdout is one JSON object.
    if (result.errorMessage) {
        console.error(result.errorMessage);
    }
    if (result.unsupportedCodec) {
        console.error(`The video is ${result.unsupportedCodec}: set the camera to H.264 or H.265.`);
    }
    if (result.unsupportedAudioCodec) {
        console.error(`The audio is ${result.unsupportedAudioCodec}: set the camera to AAC or G.711.`);
    }
    if (recording.audioPath && result.audioTrack) {
        const { codec, sampleRate, channelCount } = result.audioTrack;
        console.error(`The saved audio is ${codec} at ${sampleRate} Hz with ${channelCount} channel(s).`);
    }
    const output = {
        status: OUTPUT_STATUSES[result.status] ?? 'unreachable',
        video: result.videoCodec ?? null,
        audio: result.audioCodec ?? null,
        unsupportedCodec: result.unsupportedCodec ?? undefined,
        firstFrameMs: result.firstFrameMs,
    };
    console.log(JSON.stringify(output));
}

inspectCamera().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
