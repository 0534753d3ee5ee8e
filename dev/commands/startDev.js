import { createBundlerProxy } from '../server/bundlerProxy';
import { findFreePort } from '../server/findFreePort';
import { runMain } from '../server/runMain';
import { startServers } from '../server/startServers';
import { runExpo } from './runExpo';

runMain(async () => {
    const bundlerPort = await findFreePort();
    const pageUrl = await startServers(createBundlerProxy(bundlerPort));
    runExpo(['start', 'dev', '--localhost', '--port', String(bundlerPort)], {
        // The CLI announces the bundler's own port, where the page would have no relay.
        onOutput: (text) => process.stdout.write(text.replaceAll(`http://localhost:${bundlerPort}`, pageUrl)),
    });
});
