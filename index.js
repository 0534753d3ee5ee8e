import { registerRootComponent } from 'expo';

import App from './App';
import { createReleaseServices } from './releaseServices';

const services = createReleaseServices();

registerRootComponent(function ReleaseApp() {
    return <App services={services} />;
});
