import { runExpo } from './runExpo';

// The iPad loads the bundle over the local network. Further arguments go to the Expo CLI.
runExpo(['start', 'dev/device', '--dev-client', '--port', process.env.PORT ?? '8081', ...process.argv.slice(2)]);
