import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { reportError } from '../utils/errorReporting';

const useFileRevisionStore = create(() => ({ revision: 0 }));

/** Makes each mounted useFileUri look for its file again. Call it after writing a file that may have been missing. */
export function refreshFileUris() {
    useFileRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

async function findFileUri(files, path) {
    return path && (await files.hasFile(path)) ? files.getUri(path) : null;
}

/** Returns the URI of the file at `path` in the app's file area: undefined while loading, null if there is none. */
export default function useFileUri(path) {
    const { files } = useServices();
    const revision = useFileRevisionStore((state) => state.revision);
    const [result, setResult] = useState({ path: null, uri: null });

    useEffect(() => {
        let isCurrent = true;
        findFileUri(files, path).then((uri) => isCurrent && setResult({ path, uri }), reportError);
        return () => {
            isCurrent = false;
        };
    }, [files, path, revision]);

    return result.path === path ? result.uri : undefined;
}
