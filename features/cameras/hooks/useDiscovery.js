import { useEffect, useState } from 'react';

import { LOCAL_NETWORK_DENIED } from '../../../constants/network';
import { useServices } from '../../../services/ServicesContext';
import { subscribeToForeground } from '../../../utils/appState';
import { reportError } from '../../../utils/errorReporting';

function upsertCamera(cameras, camera) {
    const isListed = cameras.some(({ id }) => id === camera.id);
    return isListed ? cameras.map((listed) => (listed.id === camera.id ? camera : listed)) : [...cameras, camera];
}

function classifySearchError(error) {
    if (error.code === LOCAL_NETWORK_DENIED) {
        return 'denied';
    }
    reportError(error);
    return 'failed';
}

/** Searches for cameras from mount on. `status` is 'searching', 'done', 'denied' or 'failed'. */
export default function useDiscovery() {
    const { cameraDiscovery } = useServices();
    const [status, setStatus] = useState('searching');
    const [cameras, setCameras] = useState([]);
    const [progress, setProgress] = useState(0);

    useEffect(() => {
        if (status === 'denied') {
            return subscribeToForeground(() => setStatus('searching'));
        }
        if (status === 'searching') {
            const controller = new AbortController();
            cameraDiscovery
                .discoverCameras({
                    onCamera: (camera) => setCameras((listed) => upsertCamera(listed, camera)),
                    onProgress: setProgress,
                    signal: controller.signal,
                })
                .then(() => 'done', classifySearchError)
                .then((finalStatus) => {
                    if (!controller.signal.aborted) {
                        setStatus(finalStatus);
                    }
                });
            return () => controller.abort();
        }
    }, [cameraDiscovery, status]);

    function restartSearch() {
        setCameras([]);
        setProgress(0);
        setStatus('searching');
    }

    return { status, cameras, progress, restartSearch, cancelSearch: () => setStatus('done') };
}
