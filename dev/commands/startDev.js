import { createBundlerProxy } from '../server/bundlerProxy';
import { findFreePort } from '../server/findFreePort';
import { runCommand } from '../server/runCommand';
import { startServers } from '../server/startServers';
import { runExpo } from './runExpo';

runCommand(async () => {
    const bundlerPort = await findFreePort();
    const pageUrl = await startServers(createBundlerProxy(bundlerPort));
    runExpo(['start', 'dev', '--localhost', '--port', String(bundlerPort)], {
        // The CLI announces the bundler's own port, where the page would have no relay.
        onOutput: (text) => process.stdout.write(text.replaceAll(`http://localhost:${bundlerPort}`, pageUrl)),
    });
});
