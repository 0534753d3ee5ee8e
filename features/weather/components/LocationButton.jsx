import { useMutation } from '@tanstack/react-query';

import Button from '../../../components/controls/Button';
import Notice from '../../../components/feedback/Notice';
import { useServices } from '../../../services/ServicesContext';
import { getText } from '../../../utils/i18n';
import { queryClient } from '../../../utils/queryClient';

/** Reads the device's position once and passes it to `onLocate`, unless the button is unmounted by then. */
export default function LocationButton({ onLocate }) {
    const { location, systemSettings } = useServices();
    const { mutate, data, isPending, isError } = useMutation(
        { mutationFn: () => location.requestCoordinates() },
        queryClient,
    );

    return (
        <>
            <Button
                icon="crosshairs-gps"
                label={getText('weather.place.useLocation')}
                isBusy={isPending}
                onPress={() => mutate(undefined, { onSuccess: (coordinates) => coordinates && onLocate(coordinates) })}
            />
            {data === null && (
                <Notice
                    severity="warning"
                    message={getText('weather.place.locationDenied')}
                    actionLabel={getText('common.openSettings')}
                    onAction={() => systemSettings.openAppSettings()}
                />
            )}
            {isError && <Notice severity="error" message={getText('weather.place.locationFailed')} />}
        </>
    );
}
