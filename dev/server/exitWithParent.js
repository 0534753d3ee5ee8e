// Preloaded into a forked child. The IPC channel closes however the parent ends, also on SIGKILL.
process.on('disconnect', () => process.exit(1));
process.channel?.unref();
