import { MAX_NAME_LENGTH } from '../../constants/metrics';
import TextField from './TextField';

export default function SearchField({ label, query, onChange, style }) {
    return (
        <TextField
            label={label}
            isLabelHidden
            placeholder={label}
            value={query}
            maxLength={MAX_NAME_LENGTH}
            inputMode="search"
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            onChangeText={onChange}
            style={style}
        />
    );
}
