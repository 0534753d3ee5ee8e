import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';
import { requirePremium } from '../premium/requirePremium';
import { useTimelapseStore } from './timelapseStore';

const TimelapseSheet = createLazyComponent(() => import('./components/TimelapseSheet'));

/** Opens the time-lapse sheet of `camera`. A job that is not saved yet stays reachable after Premium has lapsed. */
export async function openTimelapseSheet(camera) {
    const { jobs } = useTimelapseStore.getState();
    const hasUnsavedJob = jobs.some((job) => job.cameraId === camera.id && job.state !== 'saved');
    if (hasUnsavedJob || (await requirePremium('timelapse'))) {
        openOverlay(TimelapseSheet, { camera }, { layer: 'sheet' });
    }
}
