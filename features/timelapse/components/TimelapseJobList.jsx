import { useTimelapseStore } from '../timelapseStore';
import TimelapseJobCard from './TimelapseJobCard';

/** The jobs that are in progress or have failed: those of `cameraId`, or of every camera. */
export default function TimelapseJobList({ cameraId }) {
    const jobs = useTimelapseStore((state) => state.jobs);
    return jobs
        .filter((job) => job.state !== 'saved' && (!cameraId || job.cameraId === cameraId))
        .map((job) => <TimelapseJobCard key={job.id} job={job} />);
}
