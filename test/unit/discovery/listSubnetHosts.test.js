import fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { listSubnetHosts } from '../../../services/discovery/listSubnetHosts';

test("omits the network, broadcast and device's own addresses", () => {
    const hosts = listSubnetHosts([{ address: '192.168.1.10', prefixLength: 29 }]);

    expect(hosts).toEqual(['192.168.1.9', '192.168.1.11', '192.168.1.12', '192.168.1.13', '192.168.1.14']);
});

test('limits a large subnet to the /22 around the device, its own /24 first', () => {
    const hosts = listSubnetHosts([{ address: '10.1.6.20', prefixLength: 8 }]);

    expect([hosts.length, hosts[0], hosts.at(-1)]).toEqual([1021, '10.1.6.0', '10.1.7.254']);
});

test('lists a subnet once when two interfaces share it', () => {
    const subnet = { address: '192.168.1.10', prefixLength: 24 };

    expect(listSubnetHosts([subnet, subnet])).toHaveLength(253);
});

test('lists nothing for a public subnet', () => {
    expect(listSubnetHosts([{ address: '11.0.0.5', prefixLength: 24 }])).toEqual([]);
});

test('never lists a host outside the subnet', () => {
    fc.assert(
        fc.property(fc.nat(255), fc.nat(255), fc.integer({ min: 16, max: 32 }), (third, fourth, prefixLength) => {
            const address = `192.168.${third}.${fourth}`;
            const isOutside = (host) => !ipaddr.IPv4.parse(host).match(ipaddr.IPv4.parse(address), prefixLength);

            expect(listSubnetHosts([{ address, prefixLength }]).filter(isOutside)).toEqual([]);
        }),
        { numRuns: 40 },
    );
});
