/** Splits bytes at Annex B start codes into non-empty NAL units without trailing zeros. A leading code is optional. */
export function splitAnnexB(bytes) {
    const nalUnits = [];
    let start = 0;

    function addNalUnit(paddedEnd) {
        let end = paddedEnd;
        while (end > start && bytes[end - 1] === 0) {
            end -= 1;
        }
        if (end > start) {
            nalUnits.push(bytes.subarray(start, end));
        }
    }

    for (let index = bytes.indexOf(1, 2); index !== -1; index = bytes.indexOf(1, index + 1)) {
        if (bytes[index - 1] === 0 && bytes[index - 2] === 0) {
            addNalUnit(index);
            start = index + 1;
        }
    }
    addNalUnit(bytes.length);
    return nalUnits;
}
