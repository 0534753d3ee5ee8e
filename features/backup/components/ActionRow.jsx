import { ActivityIndicator } from 'react-native';

import ListRow from '../../../components/list/ListRow';
import useTheme from '../../../hooks/useTheme';

/** A ListRow that shows a spinner while `isBusy`. */
export default function ActionRow({ isBusy, ...props }) {
    const theme = useTheme();
    const spinner = isBusy && <ActivityIndicator aria-hidden color={theme.text} />;
    return <ListRow aria-busy={isBusy} trailing={spinner} {...props} />;
}
