import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import SwitchRow from '../../../components/list/SwitchRow';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { setCrashReportsEnabled, useCrashReportStore } from '../crashReportStore';

export default function CrashReportSettings() {
    const { crashReporter } = useServices();
    const isEnabled = useCrashReportStore((state) => state.isEnabled);

    if (!crashReporter.isConfigured) {
        return (
            <ListSection>
                <ListRow icon="bug" title={getText('crashReports.unavailable')} />
            </ListSection>
        );
    }
    return (
        <ListSection footer={getText('crashReports.explanation')}>
            <SwitchRow
                icon="bug"
                title={getText('crashReports.title')}
                isOn={isEnabled}
                onChange={setCrashReportsEnabled}
            />
        </ListSection>
    );
}
