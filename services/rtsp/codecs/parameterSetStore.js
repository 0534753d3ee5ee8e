import isEqual from 'lodash/isEqual';

const MAX_SET_BYTES = 4096;
const MAX_SET_ID = 255;

/** Holds the latest parameter sets of a stream. `syntax` is `h264` or `h265`. */
export function createParameterSetStore(syntax, sdpNalUnits) {
    const createTable = () => new Map(syntax.parameterSetTypes.map((type) => [type, new Map()]));
    const sdpTable = createTable();
    const inBandTable = createTable();
    let cachedList = null;

    function storeNalUnit(table, nalUnit) {
        const type = syntax.getType(nalUnit[0]);
        const setsById = table.get(type);
        if (!setsById || nalUnit.length > MAX_SET_BYTES) {
            return;
        }
        const id = syntax.getParameterSetId(nalUnit, type);
        if (id > MAX_SET_ID || isEqual(setsById.get(id), nalUnit)) {
            return;
        }
        setsById.set(id, nalUnit.slice());
        cachedList = null;
    }

    function buildList() {
        // An SDP is often stale, so the stream's own sets replace all those of their type.
        const groups = syntax.parameterSetTypes.map((type) => {
            const table = inBandTable.get(type).size > 0 ? inBandTable : sdpTable;
            return [...table.get(type).values()];
        });
        return groups.every((group) => group.length > 0) ? groups.flat() : null;
    }

    sdpNalUnits.forEach((nalUnit) => storeNalUnit(sdpTable, nalUnit));

    return {
        /** Ignores a NAL unit that is not a parameter set. */
        addNalUnit: (nalUnit) => storeNalUnit(inBandTable, nalUnit),
        /** Returns the sets in decoding order, as the same array until one changes, or null while a type is missing. */
        getParameterSets: () => (cachedList ??= buildList()),
    };
}
