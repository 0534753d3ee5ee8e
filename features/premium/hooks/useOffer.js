import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../../../utils/queryClient';

function getStatus(billing, { isFetching, isError }) {
    if (!billing) {
        return 'unavailable';
    }
    if (isFetching) {
        return 'loading';
    }
    return isError ? 'failed' : 'loaded';
}

/** Asks `billing` for its offer on each mount. `status` is 'unavailable', 'loading', 'failed' or 'loaded'. */
export default function useOffer(billing) {
    const { data, isFetching, isError, refetch } = useQuery(
        {
            queryKey: ['offer'],
            queryFn: () => billing.getOffer(),
            enabled: Boolean(billing),
            refetchOnWindowFocus: false,
            gcTime: 0,
        },
        queryClient,
    );
    return { status: getStatus(billing, { isFetching, isError }), offer: data, reloadOffer: () => refetch() };
}
