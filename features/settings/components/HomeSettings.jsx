import Notice from '../../../components/feedback/Notice';
import ListSection from '../../../components/list/ListSection';
import { useHomeStore } from '../../../stores/homeStore';
import { getText } from '../../../utils/i18n';
import AlertSettings from '../../alerts/components/AlertSettings';
import HomeChoiceList from '../../home/components/HomeChoiceList';
import PermissionRow from '../../permissions/components/PermissionRow';

export default function HomeSettings() {
    const status = useHomeStore((state) => state.status);
    const hasSeveralHomes = useHomeStore((state) => state.homes.length > 1);

    switch (status) {
        case 'loading':
        case 'noHome':
            return <Notice message={getText(`settings.home.${status}`)} />;
        case 'ready':
            return (
                <>
                    <HomeChoiceList footer={hasSeveralHomes ? getText('settings.home.choiceNote') : undefined} />
                    <AlertSettings />
                </>
            );
        default:
            return (
                <ListSection footer={getText('permissions.note')}>
                    <PermissionRow name="home" />
                </ListSection>
            );
    }
}
