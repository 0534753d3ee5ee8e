import isEqual from 'lodash/isEqual';
import round from 'lodash/round';
import { useState } from 'react';

import AppText from '../../../components/AppText';
import Button from '../../../components/controls/Button';
import TextField from '../../../components/controls/TextField';
import Notice from '../../../components/feedback/Notice';
import Sheet from '../../../components/overlay/Sheet';
import { updateSettings } from '../../../stores/configStore';
import { getLanguage, getText } from '../../../utils/i18n';
import useCoordinates from '../hooks/useCoordinates';
import { MAX_COORDINATE_TEXT_LENGTH, parseCoordinates } from '../utils/parseCoordinates';
import { formatCoordinates } from '../utils/weatherText';
import LocationButton from './LocationButton';

const AXES = ['latitude', 'longitude'];
/** Two decimals are about 1 km. A more exact position is neither stored nor sent. */
const DECIMAL_COUNT = 2;

export default function PlaceSheet({ onClose }) {
    const savedCoordinates = useCoordinates();
    const savedTexts = {
        latitude: String(savedCoordinates?.latitude ?? ''),
        longitude: String(savedCoordinates?.longitude ?? ''),
    };
    const [texts, setTexts] = useState(savedTexts);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const results = parseCoordinates(texts, getLanguage());
    const isValid = AXES.every((axis) => !results[axis].error);
    const typedCoordinates = { latitude: results.latitude.value, longitude: results.longitude.value };
    const isEdited = !isEqual(texts, savedTexts);

    function saveCoordinates({ latitude, longitude }) {
        updateSettings({ weatherLat: round(latitude, DECIMAL_COUNT), weatherLon: round(longitude, DECIMAL_COUNT) });
        onClose();
    }

    function submitForm() {
        setIsSubmitted(true);
        if (isValid) {
            saveCoordinates(typedCoordinates);
        }
    }

    function removeCoordinates() {
        updateSettings({ weatherLat: null, weatherLon: null });
        onClose();
    }

    return (
        <Sheet
            title={getText('weather.place.title')}
            action={<Button isCompact variant="primary" label={getText('common.save')} onPress={submitForm} />}
            isFullHeight
            hasUnsavedChanges={isEdited}
            onClose={onClose}
        >
            <LocationButton onLocate={saveCoordinates} />
            <AppText variant="label" isSecondary>
                {getText('weather.place.instructions')}
            </AppText>
            {AXES.map((axis) => (
                <TextField
                    key={axis}
                    label={getText(`weather.place.${axis}.label`)}
                    hint={getText(`weather.place.${axis}.hint`)}
                    error={
                        isSubmitted && results[axis].error && getText(`weather.place.${axis}.${results[axis].error}`)
                    }
                    value={texts[axis]}
                    maxLength={MAX_COORDINATE_TEXT_LENGTH}
                    keyboardType="numbers-and-punctuation"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    selectTextOnFocus
                    enterKeyHint="done"
                    onChangeText={(text) => setTexts({ ...texts, [axis]: text })}
                    onSubmitEditing={submitForm}
                />
            ))}
            {isEdited && isValid && (
                <Notice
                    message={getText('weather.place.preview', { coordinates: formatCoordinates(typedCoordinates) })}
                />
            )}
            <AppText variant="caption" isSecondary>
                {getText('weather.place.privacy')}
            </AppText>
            {savedCoordinates && (
                <Button variant="destructive" label={getText('weather.place.remove')} onPress={removeCoordinates} />
            )}
        </Sheet>
    );
}
