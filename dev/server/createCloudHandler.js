import { buffer } from 'node:stream/consumers';

/** Returns the request handler behind the cloud stand-in. Entries stay in memory until the server stops. */
export function createCloudHandler() {
    const entries = new Map();

    function listKeys(prefix) {
        return [...entries.keys()].filter((url) => url.startsWith(prefix)).map((url) => url.slice(prefix.length));
    }

    async function createResponseBody(request) {
        const { method, url } = request;
        if (method === 'GET') {
            return url.endsWith('/') ? JSON.stringify(listKeys(url)) : entries.get(url);
        }
        if (method === 'PUT') {
            entries.set(url, await buffer(request));
        }
        if (method === 'DELETE') {
            entries.delete(url);
        }
        return undefined;
    }

    return (request, response) =>
        createResponseBody(request).then(
            (body) => response.writeHead(body ? 200 : 204, { 'Cache-Control': 'no-store' }).end(body),
            (error) => response.destroy(error),
        );
}
