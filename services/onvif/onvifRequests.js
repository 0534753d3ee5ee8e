import escapeXml from 'lodash/escape';

const NAMESPACES = {
    tds: 'http://www.onvif.org/ver10/device/wsdl',
    trt: 'http://www.onvif.org/ver10/media/wsdl',
    tr2: 'http://www.onvif.org/ver20/media/wsdl',
    tt: 'http://www.onvif.org/ver10/schema',
};

function createRequest(prefix, operation, content = '') {
    const namespaces = `xmlns:${prefix}="${NAMESPACES[prefix]}" xmlns:tt="${NAMESPACES.tt}"`;
    return {
        operation,
        action: `${NAMESPACES[prefix]}/${operation}`,
        body: `<${prefix}:${operation} ${namespaces}>${content}</${prefix}:${operation}>`,
    };
}

export const DEVICE_REQUESTS = {
    getSystemDateAndTime: () => createRequest('tds', 'GetSystemDateAndTime'),
    getServices: () => createRequest('tds', 'GetServices', '<tds:IncludeCapability>false</tds:IncludeCapability>'),
    getCapabilities: () => createRequest('tds', 'GetCapabilities', '<tds:Category>All</tds:Category>'),
};

/** The requests of the media service, by its version. */
export const MEDIA_REQUESTS = {
    1: {
        getProfiles: () => createRequest('trt', 'GetProfiles'),
        getStreamUri: (profileToken) =>
            createRequest(
                'trt',
                'GetStreamUri',
                '<trt:StreamSetup><tt:Stream>RTP-Unicast</tt:Stream>' +
                    '<tt:Transport><tt:Protocol>RTSP</tt:Protocol></tt:Transport></trt:StreamSetup>' +
                    `<trt:ProfileToken>${escapeXml(profileToken)}</trt:ProfileToken>`,
            ),
    },
    2: {
        getProfiles: () => createRequest('tr2', 'GetProfiles', '<tr2:Type>VideoEncoder</tr2:Type>'),
        getStreamUri: (profileToken) =>
            createRequest(
                'tr2',
                'GetStreamUri',
                `<tr2:Protocol>RTSP</tr2:Protocol><tr2:ProfileToken>${escapeXml(profileToken)}</tr2:ProfileToken>`,
            ),
    },
};
