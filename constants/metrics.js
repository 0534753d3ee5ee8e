export const MIN_TARGET_SIZE = 44;
export const CARD_RADIUS = 20;
/** The radius inside a card's 1 point border. */
export const CARD_INNER_RADIUS = CARD_RADIUS - 1;
export const CONTROL_RADIUS = 14;
export const SHEET_RADIUS = 30;
export const SHEET_PADDING = 20;
export const MAX_CONTENT_WIDTH = 680;
export const MAX_NAME_LENGTH = 120;
