import { findElements, findText } from './soapEnvelope';

// Each function reads the Body element that `parseEnvelope` returns.

const LOGIN_FAULT_PATTERN =
    /not ?authori[sz]ed|unauthori[sz]ed|authenticat|authority failure|InvalidSecurity|FailedCheck|MessageExpired|locked/i;
const DATE_TIME_FIELDS = ['Date.Year', 'Date.Month', 'Date.Day', 'Time.Hour', 'Time.Minute', 'Time.Second'];

/** Returns `{isLoginRefused}` for a SOAP 1.1 or 1.2 fault, or null for any other body. */
export function readFault(body) {
    const [fault] = findElements(body, 'Fault');
    // Cameras name the cause in the code, a subcode or the reason.
    return fault === undefined ? null : { isLoginRefused: LOGIN_FAULT_PATTERN.test(JSON.stringify(fault)) };
}

/** Returns the camera's UTC time in ms since the epoch, or null when it reports none. */
export function readSystemTime(body) {
    const [dateTime] = findElements(body, 'GetSystemDateAndTimeResponse.SystemDateAndTime.UTCDateTime');
    const fields = DATE_TIME_FIELDS.map((path) => findText(dateTime, path));
    if (!fields.every((field) => /^\d{1,4}$/.test(field))) {
        return null;
    }
    const [year, month, ...remainingFields] = fields.map(Number);
    return Date.UTC(year, month - 1, ...remainingFields);
}

/** Reads a GetServices or GetCapabilities response into `{version: 1|2, url}` objects, Media2 first. */
export function readMediaServices(body) {
    const services = findElements(body, 'GetServicesResponse.Service');
    const findServiceUrl = (namespacePath) => {
        const service = services.find((candidate) => findText(candidate, 'Namespace').includes(namespacePath));
        return findText(service, 'XAddr');
    };
    const capabilityUrl = findText(body, 'GetCapabilitiesResponse.Capabilities.Media.XAddr');
    return [
        { version: 2, url: findServiceUrl('/ver20/media/wsdl') },
        { version: 1, url: findServiceUrl('/ver10/media/wsdl') || capabilityUrl },
    ].filter(({ url }) => url !== '');
}

/** Reads Media1 or Media2 profiles into `{token, encoding}` objects. `encoding` is '' when none is reported. */
export function readProfiles(body) {
    return findElements(body, 'GetProfilesResponse.Profiles')
        .map((profile) => ({
            token: findText(profile, '@token'),
            encoding:
                findText(profile, 'VideoEncoderConfiguration.Encoding') ||
                findText(profile, 'Configurations.VideoEncoder.Encoding'),
        }))
        .filter(({ token }) => token !== '');
}

/** Returns the URI of a Media1 or Media2 GetStreamUri response, or ''. */
export function readStreamUri(body) {
    return findText(body, 'GetStreamUriResponse.MediaUri.Uri') || findText(body, 'GetStreamUriResponse.Uri');
}
