import path from 'node:path';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const CLIPS_DIRECTORY = path.join(DEV_DIRECTORY, 'clips');
export const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
