import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { playLightHaptic } from '../../../utils/haptics';
import { queryClient } from '../../../utils/queryClient';
import { createPlaybackQuery, createStatusQuery, refetchPlayback, refetchStatus } from '../musicQueries';

const REFUSAL_DISPLAY_MS = 5000;

/**
 * Returns the player's confirmed state and its commands. `status` is 'loading', 'failed' or a result of
 * Music.getStatus. `isRefused` is true for a few seconds after a command fails.
 */
export default function usePlayer() {
    const { music } = useServices();
    const { data: status, errorUpdateCount } = useQuery(createStatusQuery(music), queryClient);
    const { data: playback } = useQuery(createPlaybackQuery(music, status === 'ready'), queryClient);
    const { mutate, reset, variables, isPending, isError } = useMutation(
        {
            mutationFn: ({ name, itemId }) => music[name](itemId),
            onMutate: playLightHaptic,
            onSuccess: refetchPlayback,
            onError() {
                // A refusal can be the first sign that the subscription has ended.
                refetchStatus();
            },
        },
        queryClient,
    );

    useEffect(() => music.onPlaybackChange(() => refetchPlayback()), [music]);
    useEffect(() => music.onSubscriptionChange(() => refetchStatus()), [music]);
    useEffect(() => {
        const timer = isError ? setTimeout(reset, REFUSAL_DISPLAY_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isError, reset]);

    return {
        status: status ?? (errorUpdateCount > 0 ? 'failed' : 'loading'),
        track: playback?.track ?? null,
        isPlaying: playback?.isPlaying ?? false,
        isRefused: isError,
        pendingItemId: isPending ? variables.itemId : undefined,
        /** `name` is 'play', 'pause', 'skipToNext' or 'skipToPrevious'. */
        sendCommand: (name) => mutate({ name }),
        playItem: (itemId) => mutate({ name: 'playItem', itemId }),
    };
}
