/** Resolves to `operation(socket)`, and closes the native socket when that settles or `signal` aborts. */
export async function withSocket(socket, signal, operation) {
    const closeSocket = () => socket.close();
    signal?.addEventListener('abort', closeSocket);
    try {
        if (signal?.aborted) {
            closeSocket();
        }
        return await operation(socket);
    } finally {
        signal?.removeEventListener('abort', closeSocket);
        closeSocket();
    }
}
