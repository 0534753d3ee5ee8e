import { authenticateAsync } from 'expo-local-authentication';

export function createOwnerAuthentication() {
    return {
        /**
         * Asks for Face ID, Touch ID or the device passcode, showing `reason`.
         * Resolves to 'authenticated', 'rejected', or 'unavailable' on a device that has no passcode.
         */
        async authenticateOwner(reason) {
            const { success, error } = await authenticateAsync({ promptMessage: reason });
            if (success) {
                return 'authenticated';
            }
            return error === 'passcode_not_set' ? 'unavailable' : 'rejected';
        },
    };
}
