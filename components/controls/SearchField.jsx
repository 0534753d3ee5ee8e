import { MAX_NAME_LENGTH } from '../../constants/metrics';
import { getText } from '../../utils/i18n';
import TextField from './TextField';

export default function SearchField({ query, onChange }) {
    return (
        <TextField
            label={getText('picker.search')}
            isLabelHidden
            placeholder={getText('picker.search')}
            value={query}
            maxLength={MAX_NAME_LENGTH}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            onChangeText={onChange}
        />
    );
}
