import { CONFIG_FORMAT_VERSION } from '../../../stores/configSchema';
import { BackupError } from '../BackupError';
import { BACKUP_FORMAT, getBackupSchema } from './backupSchema';

const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
/** Schema issues with one of these messages have a text of their own. */
const NAMED_PROBLEMS = [
    'unsafePath',
    'tileOverlap',
    'tileOutOfBounds',
    'duplicateId',
    'invalidImage',
    'invalidAddress',
];

function countMatches(text, pattern) {
    return text.match(pattern)?.length ?? 0;
}

function classifySyntaxError(text) {
    if (!text.includes(`"${BACKUP_FORMAT}"`)) {
        return BACKUP_PREFIX.startsWith(text) ? 'truncated' : 'notBackup';
    }
    return countMatches(text, /{/g) > countMatches(text, /}/g) ? 'truncated' : 'invalidSyntax';
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        // The SyntaxError is not kept as the cause: its message quotes the text, which may hold a password.
        throw new BackupError(classifySyntaxError(text));
    }
}

function createSchemaError(issues) {
    // The issue of an invalid record key is nested in the record's issue.
    const messages = issues.flatMap((issue) => issue.issues ?? issue).map((issue) => issue.message);
    const problem = NAMED_PROBLEMS.find((name) => messages.includes(name));
    return problem ? new BackupError(problem) : new BackupError('invalidValue', { location: issues[0].path.join('.') });
}

/** Returns the checked backup in `text`, or throws a BackupError that names the cause. */
export function parseBackup(text) {
    // trim also removes a byte order mark.
    const json = parseJson(text.trim());
    if (json?.format !== BACKUP_FORMAT) {
        throw new BackupError('notBackup');
    }
    if (json.version > CONFIG_FORMAT_VERSION) {
        throw new BackupError('newerVersion');
    }
    const { data, error } = getBackupSchema().safeParse(json);
    if (error) {
        throw createSchemaError(error.issues);
    }
    return data;
}
