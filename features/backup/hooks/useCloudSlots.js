import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { queryClient } from '../../../utils/queryClient';
import { listSlots } from '../cloud/cloudSlots';
import { useCloudStatusStore } from '../cloud/cloudStores';

/** Returns `{ status, slots, reloadSlots }`. `status` is 'pending', 'error', 'unavailable' or 'success'. */
export default function useCloudSlots() {
    const { cloud } = useServices();
    const writeCount = useCloudStatusStore((state) => state.writeCount);
    const { status, data, refetch } = useQuery(
        {
            queryKey: ['cloudSlots', writeCount],
            queryFn: async () => ((await cloud.isAvailable()) ? listSlots(cloud) : null),
            placeholderData: keepPreviousData,
            gcTime: 0,
        },
        queryClient,
    );

    useEffect(() => cloud.onChange(() => refetch()), [cloud, refetch]);

    return { status: data === null ? 'unavailable' : status, slots: data ?? [], reloadSlots: () => refetch() };
}
