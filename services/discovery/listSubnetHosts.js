import ipaddr from 'ipaddr.js';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

/** Mesh routers hand out a /22. Of a larger subnet, only the /22 around the device's address is swept. */
const MIN_PREFIX_LENGTH = 22;

const parseAddress = (address) => ipaddr.IPv4.parse(address).octets.reduce((value, octet) => value * 256 + octet);
const formatAddress = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff).join('.');
const isPublicAddress = (address) => ipaddr.IPv4.parse(address).range() === 'unicast';

function listNeighbors({ address, prefixLength }) {
    const ownValue = parseAddress(address);
    const addressCount = 2 ** (32 - Math.max(prefixLength, MIN_PREFIX_LENGTH));
    const networkValue = ownValue - (ownValue % addressCount);
    const values = range(networkValue + 1, networkValue + addressCount - 1, 1).filter((value) => value !== ownValue);
    return sortBy(values, (value) => value >>> 8 !== ownValue >>> 8).map(formatAddress);
}

/** Lists the other hosts of the device's IPv4 subnets, its own /24 first. A public subnet is never swept. */
export function listSubnetHosts(subnets) {
    return uniq(subnets.filter(({ address }) => !isPublicAddress(address)).flatMap(listNeighbors));
}
