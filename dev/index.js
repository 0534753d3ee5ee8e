import '@expo/metro-runtime';

// eslint-disable-next-line import/order -- It fills the storage that the stores read when they are imported.
import { launchOptions } from './browser/scenario';

import { registerRootComponent } from 'expo';
import { getRandomBytes } from 'expo-crypto';
import mapValues from 'lodash/mapValues';

import App from '../App';
import { createCameraStream } from '../services/camera/createCameraStream';
import { createHomeSystem } from '../services/home/createHomeSystem';
import { createImages } from '../services/platform/createImages';
import { createNetwork } from '../services/platform/createNetwork';
import { emulateLongPress } from './browser/emulateLongPress';
import { emulateTouchScreen } from './browser/emulateTouchScreen';
import { createStandIns } from './createStandIns';
import { storeDemoPasswords } from './demo/demoCameraRecords';
import DebugDrawer from './drawer/DebugDrawer';

const standIns = createStandIns(launchOptions);
const services = {
    ...standIns,
    cameraStream: createCameraStream({ native: standIns.networkCamera, secrets: standIns.secrets, getRandomBytes }),
    videoEncoder: standIns.networkCamera,
    home: createHomeSystem(standIns.home),
    images: createImages(standIns.files),
    network: createNetwork(),
};

window.standIns = mapValues(standIns, (standIn) => standIn.controls);
emulateTouchScreen();
emulateLongPress();
storeDemoPasswords(standIns.secrets, launchOptions.initialConfig?.cameras ?? []);

registerRootComponent(function DevApp() {
    return (
        <>
            <App services={services} />
            <DebugDrawer standIns={standIns} />
        </>
    );
});
