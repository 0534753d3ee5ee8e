import { useFocusEffect } from 'expo-router';

import { navigateBack } from '../utils/navigation';

export default function NotFoundRoute() {
    useFocusEffect(navigateBack);
    return null;
}
