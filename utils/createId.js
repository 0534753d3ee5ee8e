import { customAlphabet } from 'nanoid/non-secure';

/** Returns a record id. Its characters are valid in file names, URLs and keychain keys. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
