/** The page server keeps each account's entries at `${CLOUD_PATH}/ACCOUNT/KEY`, and lists the keys at `.../ACCOUNT/`. */
export const CLOUD_PATH = '/stand-in-cloud';
