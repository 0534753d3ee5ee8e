import CloudSections from './CloudSections';
import FileSection from './FileSection';
import UndoSection from './UndoSection';

export default function BackupSettings() {
    return (
        <>
            <UndoSection />
            <CloudSections />
            <FileSection />
        </>
    );
}
