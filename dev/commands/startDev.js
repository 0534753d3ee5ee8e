import { runExpo } from './runExpo';

runExpo(['start', 'dev', '--localhost', '--port', process.env.PORT ?? '8081']);
