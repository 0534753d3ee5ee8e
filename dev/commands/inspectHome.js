import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { MAX_DUMP_BYTES, parseHapDump } from '../standIns/home/parseHapDump';
import { describeHomeDump } from './describeHomeDump';

async function inspectHome(dumpPath) {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', dumpPath);
    const bytes = await buffer(createReadStream(absolutePath, { end: MAX_DUMP_BYTES }));
    console.log(JSON.stringify(await describeHomeDump(parseHapDump(bytes)), null, 2));
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length === 1) {
    inspectHome(commandArguments[0]).catch((error) => {
        console.error(`Cannot inspect ${commandArguments[0]}: ${error.message}`);
        process.exitCode = 1;
    });
} else {
    console.error('Usage: npm run -s inspect:home -- DUMP.json');
    process.exitCode = 2;
}
