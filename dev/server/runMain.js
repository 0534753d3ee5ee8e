const PARENT_POLL_INTERVAL_MS = 1000;

/** Runs a command's async `main`. The process exits when `main` rejects, or when its parent process is gone. */
export function runMain(main) {
    const parentId = process.ppid;
    setInterval(() => process.ppid !== parentId && process.exit(1), PARENT_POLL_INTERVAL_MS).unref();
    main().catch((error) => {
        const isPortInUse = error.code === 'EADDRINUSE';
        console.error(isPortInUse ? `Port ${error.port} is in use. Set PORT to another value.` : error.message);
        process.exit(1);
    });
}
