export const MAX_PORT = 65535;
/** The HTTP and RTSP status codes that refuse a login. */
export const LOGIN_STATUS_CODES = [401, 403];
/** The `code` of a socket error while the app lacks the Local Network permission. */
export const LOCAL_NETWORK_DENIED = 'ERR_LOCAL_NETWORK_DENIED';
