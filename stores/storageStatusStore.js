import { create } from 'zustand';

/**
 * Storage problems that the owner must be told about.
 * `loadProblem` is null, 'recovered', 'unreadable' or 'newerVersion'. `unsavedKeys` lists stores whose last save failed.
 */
export const useStorageStatusStore = create(() => ({ loadProblem: null, unsavedKeys: [] }));

export function setLoadProblem(loadProblem) {
    useStorageStatusStore.setState({ loadProblem });
}

export function recordSaveResult(key, isSaved) {
    const { unsavedKeys } = useStorageStatusStore.getState();
    const wasSaved = !unsavedKeys.includes(key);
    if (isSaved !== wasSaved) {
        useStorageStatusStore.setState({
            unsavedKeys: isSaved ? unsavedKeys.filter((unsavedKey) => unsavedKey !== key) : [...unsavedKeys, key],
        });
    }
}
