export const CODEC_NAMES = { h264: 'H.264', h265: 'H.265', g711: 'G.711', aac: 'AAC' };
