export const MAX_COORDINATE_TEXT_LENGTH = 2000;
const MAX_PAIR_LENGTH = 100;

const AXES = {
    latitude: { limit: 90, letters: 'NS' },
    longitude: { limit: 180, letters: 'EW' },
};

/** Compass letters that differ from English, by language. "O" is east in German and west in French. */
const LOCAL_LETTERS = {
    da: { Ø: 'E', V: 'W' },
    de: { O: 'E' },
    es: { O: 'W' },
    fr: { O: 'W' },
    it: { O: 'W' },
    nb: { Ø: 'E', V: 'W' },
    nl: { O: 'E', Z: 'S' },
    pt: { L: 'E', O: 'W' },
    sv: { O: 'E', Ö: 'E', V: 'W' },
};

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
    `^([NSEW])? ?([+-])? ?(${NUMBER}|[.,]\\d+)` +
        `(?: ?°|(?: ?[°:] ?| )(${NUMBER})(?: ?'|(?: ?[':] ?| )(${NUMBER})(?: ?")?)?)?` +
        ' ?([NSEW])?$',
);
const LINK_PATTERN =
    /(?:^geo:|@|[?&](?:ll|q|query|coordinate)=|#map=\d+\/)(-?[\d.]+)(?:,|%2C|\/)(?:\+|%20)?(-?[\d.]+)/i;
const LABEL_PATTERN = /\b(?:LATITUDE|LONGITUDE|LAT|LONG?|LNG)\b ?[:=]?/g;
const LONGITUDE_FIRST_PATTERN = /\b(?:lon|lng).*\blat/is;
const SEPARATOR_PATTERN = /[ ,;/]+|(?<=[NSEW])(?=\d)|(?<=[\d°'"])(?=[NSEW] ?\d)/g;

function normalizeText(text, language) {
    const link = LINK_PATTERN.exec(text.trim());
    return (link ? `${link[1]} ${link[2]}` : text)
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘´`]/g, "'")
        .replace(/[″”“]|''/g, '"')
        .normalize('NFKC')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069()[\]]/g, '')
        .toUpperCase()
        .replace(LABEL_PATTERN, '')
        .replace(/[A-ZØÖ]/g, (letter) => LOCAL_LETTERS[language.split('-')[0]]?.[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/ ?[,;]$/, '');
}

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));
const hasFraction = (text) => /[.,]/.test(text);

/** Parses normalised `text` as one angle. Returns `{ degrees, letter }`, or null. */
function parseAngle(text) {
    const match = ANGLE_PATTERN.exec(text);
    if (!match) {
        return null;
    }
    const [, leadingLetter, sign, degreeText, minuteText, secondText, trailingLetter] = match;
    const letter = leadingLetter ?? trailingLetter;
    const parts = [degreeText, minuteText, secondText].filter(Boolean);
    const [minutes, seconds] = [parseDecimal(minuteText), parseDecimal(secondText)];
    // Without a unit or a compass letter, "52 13" is a pair and not degrees and minutes.
    const isBareList = parts.length > 1 && !letter && !/[°':]/.test(text);
    const hasInvalidParts = parts.slice(0, -1).some(hasFraction) || minutes >= 60 || seconds >= 60;
    const hasConflictingSigns = (leadingLetter && trailingLetter) || (sign === '-' && ['N', 'E'].includes(letter));
    if (isBareList || hasInvalidParts || hasConflictingSigns) {
        return null;
    }
    const magnitude = parseDecimal(degreeText) + minutes / 60 + seconds / 3600;
    const isNegative = sign === '-' || ['S', 'W'].includes(letter);
    return { degrees: isNegative ? -magnitude : magnitude, letter };
}

function checkAngle(angle, axis) {
    if (!angle) {
        return { error: 'invalid' };
    }
    if (angle.letter && !AXES[axis].letters.includes(angle.letter)) {
        return { error: 'wrongAxis' };
    }
    return Math.abs(angle.degrees) > AXES[axis].limit ? { error: 'outOfRange' } : { value: angle.degrees };
}

/** Returns the `[latitude, longitude]` angles if `text` is a pair that can be split in exactly one way. */
function findAnglePair(text, language) {
    const normalizedText = normalizeText(text, language);
    if (normalizedText.length > MAX_PAIR_LENGTH || parseAngle(normalizedText)) {
        return null;
    }
    const pairs = [...normalizedText.matchAll(SEPARATOR_PATTERN)]
        .map(({ 0: separator, index }) => [
            parseAngle(normalizedText.slice(0, index)),
            parseAngle(normalizedText.slice(index + separator.length)),
        ])
        .filter(([first, second]) => first && second);
    if (pairs.length !== 1) {
        return null;
    }
    const [first, second] = pairs[0];
    const isLongitudeFirst =
        /^[EW][NS]$/.test([first.letter, second.letter].join('')) || LONGITUDE_FIRST_PATTERN.test(text);
    return isLongitudeFirst ? [second, first] : [first, second];
}

function parseField(text, axis, language) {
    const normalizedText = normalizeText(text, language);
    return normalizedText === '' ? { error: 'missing' } : checkAngle(parseAngle(normalizedText), axis);
}

/**
 * Parses the texts of the latitude and longitude fields. A pair or a map link in either field supplies both values.
 * Returns `{ latitude, longitude }`, each `{ value }` in degrees or `{ error }`, which is 'missing', 'invalid',
 * 'wrongAxis' or 'outOfRange'. `language` adds its own compass letters to the English ones.
 */
export function parseCoordinates(texts, language = 'en') {
    const pair = findAnglePair(texts.latitude, language) ?? findAnglePair(texts.longitude, language);
    if (pair) {
        return { latitude: checkAngle(pair[0], 'latitude'), longitude: checkAngle(pair[1], 'longitude') };
    }
    return {
        latitude: parseField(texts.latitude, 'latitude', language),
        longitude: parseField(texts.longitude, 'longitude', language),
    };
}
