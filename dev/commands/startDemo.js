import { existsSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import { EXPORT_DIRECTORY } from '../server/paths';
import { runMain } from '../server/runMain';
import { startServers } from '../server/startServers';

runMain(async () => {
    if (!existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) {
        throw new Error(`${EXPORT_DIRECTORY} holds no export. Run "npm run build:demo" first.`);
    }
    // `dev` reads the directory on each request, so that a new export is served without a restart.
    await startServers({ onRequest: sirv(EXPORT_DIRECTORY, { single: true, etag: true, dev: true }) });
});
