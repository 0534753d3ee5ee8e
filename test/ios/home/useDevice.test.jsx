import { act, renderHook } from '@testing-library/react-native';

import useDevice from '../../../hooks/useDevice';
import useDevices from '../../../hooks/useDevices';
import { startTestHome } from '../../support/startTestHome';

let testHome;

/** Long enough for the reads to finish and for the batch of their results to be delivered. */
const SETTLE_MS = 1000;

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));

beforeEach(async () => {
    jest.useFakeTimers();
    testHome = await startTestHome();
});

afterEach(() => testHome.stop());

test('a change of one value renders only the components that show it', async () => {
    const useLamp = jest.fn(useDevice);
    const useLock = jest.fn(useDevice);
    renderHook(() => useLamp('hall-light'));
    renderHook(() => useLock('back-door-lock'));
    await flushRequests();
    jest.clearAllMocks();

    act(() => testHome.controls.setValue('hall-light', 'on', true));

    expect(useLamp.mock.results).toMatchObject([{ value: { values: { on: true } } }]);
    expect(useLock).not.toHaveBeenCalled();
});

test('useDevices returns the same array for a new array of the same ids', async () => {
    const { result, rerender } = renderHook(useDevices, { initialProps: ['hall-light', 'porch-light'] });
    await flushRequests();
    const snapshots = result.current;

    rerender(['hall-light', 'porch-light']);

    expect(result.current).toBe(snapshots);
});

test('adding an id to useDevices reads only the added device', async () => {
    const { rerender } = renderHook(useDevices, { initialProps: ['hall-light'] });
    await flushRequests();

    rerender(['hall-light', 'porch-light']);
    await flushRequests();

    expect(testHome.controls.getReadCount()).toBe(2);
});
