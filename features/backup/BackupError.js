import { reportError } from '../../utils/errorReporting';
import { getText } from '../../utils/i18n';

/** An expected failure. `problem` is a key under backup.problems, and `params` fill that text's placeholders. */
export class BackupError extends Error {
    constructor(problem, params) {
        super(`Backup operation failed: ${problem}`);
        this.name = 'BackupError';
        this.problem = problem;
        this.params = params;
    }
}

/** Returns the owner's message for `error`. An unexpected error is reported, and reads as `fallbackProblem`. */
export function explainBackupError(error, fallbackProblem) {
    if (error instanceof BackupError) {
        return getText(`backup.problems.${error.problem}`, error.params);
    }
    reportError(error);
    return getText(`backup.problems.${fallbackProblem}`);
}
