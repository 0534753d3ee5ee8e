import {
    applyEdit,
    commitDraft,
    discardDraft,
    getDraft,
    startDraft,
    suspendDraft,
    undoEdit,
} from '../../../features/dashboard/editing/editStore';
import { removeTile, updateTile } from '../../../features/dashboard/layout/layoutEdits';
import { saveLayout } from '../../../features/dashboard/saveLayouts';
import { listTiles } from '../../../stores/configQueries';
import { updateConfig, useConfigStore } from '../../../stores/configStore';
import { buildConfig } from '../../support/configFixtures';

const FLOOR_PLAN = { id: 'ground', name: 'Ground', imagePath: 'images/ground.jpg', aspectRatio: 1, pins: [] };
const TILES = [
    { id: 'clock', kind: 'clock' },
    { id: 'plan', kind: 'floorPlan', y: 1, config: { floorPlanId: FLOOR_PLAN.id } },
];

const getConfig = () => useConfigStore.getState();
let savedLayout;

beforeEach(() => {
    useConfigStore.setState(buildConfig({ tiles: TILES, floorPlans: [FLOOR_PLAN] }));
    [savedLayout] = getConfig().layouts;
    startDraft(savedLayout);
});

test('an edit leaves the saved layout alone', () => {
    applyEdit(removeTile(getDraft(), 'clock'));

    expect(getConfig().layouts[0]).toBe(savedLayout);
});

test('commitDraft saves the draft', () => {
    applyEdit(removeTile(getDraft(), 'clock'));
    commitDraft();

    expect(listTiles(getConfig())).toMatchObject([{ id: 'plan' }]);
});

test('commitDraft without an edit writes nothing', () => {
    const config = getConfig();

    commitDraft();

    expect(getConfig()).toBe(config);
});

test('commitDraft deletes a floor plan that no tile shows', () => {
    applyEdit(removeTile(getDraft(), 'plan'));
    commitDraft();

    expect(getConfig().floorPlans).toEqual([]);
});

test('discardDraft keeps only the floor plans of the saved layout', () => {
    updateConfig(() => ({ floorPlans: [FLOOR_PLAN, { ...FLOOR_PLAN, id: 'attic' }] }));
    applyEdit(updateTile(getDraft(), 'plan', { config: { floorPlanId: 'attic' } }));
    discardDraft();

    expect(getConfig().floorPlans).toEqual([FLOOR_PLAN]);
});

test('edits with one merge key are undone together', () => {
    ['H', 'Ha', 'Hall'].forEach((title) => applyEdit(updateTile(getDraft(), 'clock', { title }), 'title'));
    undoEdit();

    expect(getDraft()).toBe(savedLayout);
});

test('a suspended draft resumes', () => {
    const draft = removeTile(getDraft(), 'clock');
    applyEdit(draft);

    suspendDraft();
    startDraft(savedLayout);

    expect(getDraft()).toBe(draft);
});

test('a suspended draft does not replace a layout that was saved since', () => {
    const restoredLayout = removeTile(savedLayout, 'plan');
    applyEdit(removeTile(getDraft(), 'clock'));

    suspendDraft();
    startDraft(restoredLayout);

    expect(getDraft()).toBe(restoredLayout);
});

test('replacing the saved layout ends its draft', () => {
    applyEdit(removeTile(getDraft(), 'clock'));
    useConfigStore.setState(buildConfig({ tiles: [{ kind: 'weather' }] }));

    expect(getDraft()).toBeNull();
});

describe('a change of the saved layout while a draft is suspended', () => {
    const listDraftTiles = () => listTiles({ layouts: [getDraft()] });

    function resumeAfterSaving(layout) {
        applyEdit(updateTile(getDraft(), 'clock', { title: 'Hall' }));
        suspendDraft();
        saveLayout(layout);
        startDraft(getConfig().layouts[0]);
    }

    test('a removed tile leaves the draft, which keeps its edits', () => {
        resumeAfterSaving(removeTile(savedLayout, 'plan'));
        expect(listDraftTiles()).toMatchObject([{ id: 'clock', title: 'Hall' }]);
    });

    test('a relink reaches the draft, which keeps its edits', () => {
        resumeAfterSaving(updateTile(savedLayout, 'clock', { accessoryIds: ['lamp'] }));
        expect(listDraftTiles()[0]).toMatchObject({ title: 'Hall', accessoryIds: ['lamp'] });
    });

    test('Undo does not bring a removed tile back', () => {
        resumeAfterSaving(removeTile(savedLayout, 'plan'));
        undoEdit();
        expect(listDraftTiles()).toMatchObject([{ id: 'clock', title: '' }]);
    });

    test('a relink keeps a floor plan that no saved tile shows yet', () => {
        const newPlan = { ...FLOOR_PLAN, id: 'attic' };
        updateConfig(({ floorPlans }) => ({ floorPlans: [...floorPlans, newPlan] }));
        resumeAfterSaving(updateTile(savedLayout, 'clock', { accessoryIds: ['lamp'] }));
        expect(getConfig().floorPlans).toContain(newPlan);
    });

    test('a moved tile ends the draft', () => {
        resumeAfterSaving(updateTile(savedLayout, 'clock', { x: 3 }));
        expect(getDraft()).toBe(getConfig().layouts[0]);
    });
});

test('a suspended draft resumes after a save that left its layout equal', () => {
    applyEdit(removeTile(getDraft(), 'clock'));
    const draft = getDraft();
    suspendDraft();
    updateConfig(() => ({ layouts: [{ ...savedLayout }] }));
    startDraft(getConfig().layouts[0]);

    expect(getDraft()).toBe(draft);
});
