/** The network camera module's VideoDecoder for Node, which has no codec: it counts frames and reports a picture. */
export class NullVideoDecoder {
    frameCount = 0;
    #listeners = new Set();
    #hasReportedPicture = false;

    addListener(_eventName, listener) {
        this.#listeners.add(listener);
        return { remove: () => this.#listeners.delete(listener) };
    }

    configure() {
        this.#hasReportedPicture = false;
    }

    decode(_frame, _isKeyframe, shouldDisplay) {
        this.frameCount += 1;
        if (shouldDisplay && !this.#hasReportedPicture) {
            this.#hasReportedPicture = true;
            Promise.resolve().then(() => this.#listeners.forEach((listener) => listener({ width: 16, height: 9 })));
        }
        return true;
    }

    async saveFrame() {
        return this.frameCount > 0;
    }

    close() {
        this.#listeners.clear();
    }
}
