import ipaddr from 'ipaddr.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackHost(host) {
    if (host === 'localhost') {
        return true;
    }
    const isAddress = ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host);
    return isAddress && ipaddr.process(host).range() === 'loopback';
}

/** A page of another site whose name was rebound to 127.0.0.1 still sends its own name as Host. */
export function hasLoopbackHostHeader({ headers, socket }) {
    const portSuffix = socket.localPort === 80 ? '' : `:${socket.localPort}`;
    return LOOPBACK_HOSTNAMES.some((hostname) => headers.host === hostname + portSuffix);
}

export const hasSameOrigin = ({ headers }) => headers.origin === `http://${headers.host}`;
