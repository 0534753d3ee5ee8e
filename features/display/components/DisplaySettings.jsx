import DimmingSection from './DimmingSection';
import NightHoursSection from './NightHoursSection';
import WakeSection from './WakeSection';

export default function DisplaySettings() {
    return (
        <>
            <DimmingSection />
            <WakeSection />
            <NightHoursSection />
        </>
    );
}
