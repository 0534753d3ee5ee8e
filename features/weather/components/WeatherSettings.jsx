import { openURL } from 'expo-linking';

import Icon from '../../../components/Icon';
import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import useTheme from '../../../hooks/useTheme';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import useCoordinates from '../hooks/useCoordinates';
import { openPlaceSheet } from '../openPlaceSheet';
import { formatCoordinates } from '../utils/weatherText';

const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export default function WeatherSettings() {
    const theme = useTheme();
    const coordinates = useCoordinates();

    return (
        <ListSection footer={getText('weather.credit')}>
            <ListRow
                icon="map-marker-outline"
                title={getText('weather.place.title')}
                subtitle={coordinates ? formatCoordinates(coordinates) : getText('weather.noPlace')}
                onPress={openPlaceSheet}
            />
            <ListRow
                role="link"
                icon="license"
                title={getText('weather.license')}
                trailing={<Icon name="open-in-new" size={20} color={theme.textSecondary} />}
                onPress={() => openURL(LICENSE_URL).catch(reportError)}
            />
        </ListSection>
    );
}
