/**
 * The owner's cloud account: a small key-value store and a file area. A `cloudPath` is relative to that area, and a
 * `path` to the app's own. A file that another device wrote can arrive late; reading it requests its download.
 *
 * @typedef {object} Cloud
 * @property {() => Promise<boolean>} isAvailable
 * @property {(listener: () => void) => () => void} onChange Another device changed an item, or the account changed.
 * @property {() => Promise<Record<string, string>>} listItems
 * @property {(key: string, text: string) => Promise<void>} setItem Rejects with CLOUD_QUOTA_EXCEEDED past 1 MB in all.
 * @property {(key: string) => Promise<void>} removeItem
 * @property {(cloudPath: string) => Promise<string[]>} listFileNames Includes files that have not arrived.
 * @property {(cloudPath: string) => Promise<string | null>} readText null for a file that has not arrived.
 * @property {(cloudPath: string, text: string) => Promise<void>} writeText
 * @property {(cloudPath: string, path: string) => Promise<void>} uploadFile
 * @property {(cloudPath: string, path: string) => Promise<boolean>} downloadFile false for one that has not arrived.
 * @property {(cloudPath: string) => Promise<void>} deletePath Deletes a file or a directory, if there is one.
 */

export const CLOUD_QUOTA_EXCEEDED = 'ERR_KV_QUOTA_EXCEEDED';
