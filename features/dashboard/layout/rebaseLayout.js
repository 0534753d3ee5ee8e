import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { listTiles } from '../../../stores/configQueries';
import { findTile, removeTile, updateTile } from './layoutEdits';

/** Returns the fields that RelinkSheet changes. */
function getSource({ accessoryIds, config }) {
    return { accessoryIds, config: pick(config, 'cameraId') };
}

/** Repeats on `layout` the removals and relinks of tiles that lead from `previousBase` to `nextBase`. */
export function rebaseLayout(layout, previousBase, nextBase) {
    let rebasedLayout = layout;
    for (const previousTile of listTiles({ layouts: [previousBase] })) {
        const nextTile = findTile(nextBase, previousTile.id)?.tile;
        if (!nextTile) {
            rebasedLayout = removeTile(rebasedLayout, previousTile.id);
        } else if (!isEqual(getSource(previousTile), getSource(nextTile))) {
            rebasedLayout = updateTile(rebasedLayout, previousTile.id, getSource(nextTile));
        }
    }
    return rebasedLayout;
}

/** Whether rebaseLayout repeats every difference between `previousBase` and `nextBase`. */
export function canRebase(previousBase, nextBase) {
    return isEqual(rebaseLayout(previousBase, previousBase, nextBase).pages, nextBase.pages);
}
