import { runExpo } from './runExpo';

runExpo(['export', '--platform=web', 'dev']);
