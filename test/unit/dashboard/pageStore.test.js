import { setPageCount, showPage, usePageStore } from '../../../stores/pageStore';

beforeEach(() => setPageCount(3));

test('showPage makes an existing page current', () => {
    expect(showPage(2)).toBe(true);
    expect(usePageStore.getState().pageIndex).toBe(2);
});

test.each([-1, 3, 0.5, NaN, '1'])('showPage refuses the index %p', (pageIndex) => {
    expect(showPage(pageIndex)).toBe(false);
});

test('the last page becomes current when the current one is removed', () => {
    showPage(2);
    setPageCount(2);

    expect(usePageStore.getState().pageIndex).toBe(1);
});
