const ECHO_WINDOW_MS = 10_000;

/** Records recent writes, because a bridge can report one as an event after a later write has replaced it. */
export function createEchoFilter() {
    let writes = [];

    const isRecent = (write) => Date.now() - write.time < ECHO_WINDOW_MS;

    return {
        recordWrite(name, value) {
            writes = [...writes.filter(isRecent), { name, value, time: Date.now() }];
        },

        isPossibleEcho: (name, value) =>
            writes.some((write) => write.name === name && write.value === value && isRecent(write)),
    };
}
