import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../../services/ServicesContext';
import { reportError } from '../../../utils/errorReporting';
import { getText } from '../../../utils/i18n';
import { deleteCamera, saveCamera } from '../cameraRecords';
import { applyTestResult, createFormFields, extractLogin, resolveDraft } from '../utils/cameraDraft';
import { confirmCertificate } from '../utils/feedProblems';
import useCameraFeed from './useCameraFeed';
import useIsLayerShown from './useIsLayerShown';

/** The state and actions of the camera form. `savedCamera` is undefined for a new camera. */
export default function useCameraForm(savedCamera, onDone) {
    const { secrets } = useServices();
    const [initialFields] = useState(() => createFormFields(savedCamera));
    const [fields, setFields] = useState(initialFields);
    const [error, setError] = useState(null);
    const [testDraft, setTestDraft] = useState(null);
    const feed = useCameraFeed({ camera: testDraft }, { demand: useIsLayerShown('sheet') ? 'play' : 'idle' });

    function showKeychainError(cause) {
        reportError(cause);
        setError({ field: 'password', code: 'keychain' });
    }

    function changeConnection(patch) {
        setFields({ ...fields, ...patch });
        setError(null);
        setTestDraft(null);
    }

    function changeUrl(url) {
        // A typed login moves to its fields only on blur, because a password may contain further "@" characters.
        const isPasted = Math.abs(url.length - fields.url.length) > 1;
        changeConnection(isPasted ? extractLogin({ ...fields, url }) : { url });
    }

    async function validateFields(submittedFields) {
        const result = await resolveDraft(secrets, submittedFields, savedCamera);
        const shownFields = extractLogin(submittedFields);
        setFields(result.error?.field === 'password' ? { ...shownFields, password: '' } : shownFields);
        setError(result.error ?? null);
        return result.draft ?? null;
    }

    async function testConnection(patch) {
        Keyboard.dismiss();
        if (testDraft && !patch) {
            feed.retry();
        } else {
            setTestDraft(await validateFields({ ...fields, ...patch }));
        }
    }

    async function submitForm() {
        const draft = testDraft ? applyTestResult(testDraft, feed) : await validateFields(fields);
        if (draft) {
            onDone(await saveCamera(secrets, { ...draft, name: fields.name.trim() || getText('kinds.camera') }));
        }
    }

    async function reviewCertificate() {
        const { certificateFingerprint } = feed;
        if (await confirmCertificate(certificateFingerprint)) {
            setTestDraft({ ...testDraft, certificateFingerprint });
        }
    }

    return {
        fields,
        error,
        testFeed: testDraft && feed,
        hasChanges: !isEqual(fields, initialFields),
        changeName: (name) => setFields({ ...fields, name }),
        changeUrl,
        changeConnection,
        moveLoginFromUrl: () => setFields(extractLogin),
        reviewCertificate,
        testConnection: (patch) => testConnection(patch).catch(showKeychainError),
        submitForm: () => submitForm().catch(showKeychainError),
        deleteCamera: () => deleteCamera(secrets, savedCamera).then(() => onDone(), showKeychainError),
    };
}
