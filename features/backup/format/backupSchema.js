import once from 'lodash/once';
import { z } from 'zod';

import { parseCameraAddress } from '../../../services/camera/cameraAddress';
import { getPasswordRef } from '../../../services/camera/cameraPasswords';
import { CONFIG_FORMAT_VERSION, createConfigSchema, imagePathSchema } from '../../../stores/configSchema';
import { hasDuplicateId } from '../../../stores/layoutValidation';
import { tileDefinitions } from '../../tileDefinitions';

export const BACKUP_FORMAT = 'sconce-backup';

/** The signatures of JPEG and PNG, in base64. */
const IMAGE_SIGNATURES = ['/9j/', 'iVBORw0KGg'];

// A pattern that matches the whole text would exhaust the regular expression engine's stack on a large image.
function isBase64Image(text) {
    return (
        IMAGE_SIGNATURES.some((signature) => text.startsWith(signature)) &&
        text.length % 4 === 0 &&
        !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
        /^[A-Za-z0-9+/]*=*$/.test(text.slice(-2))
    );
}

function hasUniqueRecordIds({ layouts, cameras, floorPlans, countdowns }) {
    return ![layouts, cameras, floorPlans, countdowns].some(hasDuplicateId);
}

/** Moves a user name in `camera.url` to its field and discards a password, so the camera asks for it again. */
function removeUrlLogin(camera, context) {
    const { error, url, username, password } = parseCameraAddress(camera.url);
    if (error) {
        context.addIssue({ code: 'custom', message: 'invalidAddress' });
        return z.NEVER;
    }
    const passwordRef = camera.passwordRef || password ? getPasswordRef(camera.id) : null;
    return { ...camera, url, username: camera.username || username, passwordRef };
}

export const getBackupSchema = once(() =>
    z.object({
        format: z.literal(BACKUP_FORMAT),
        version: z.literal(CONFIG_FORMAT_VERSION),
        createdAt: z.iso.datetime(),
        deviceName: z.string(),
        config: createConfigSchema(tileDefinitions)
            .refine(hasUniqueRecordIds, 'duplicateId')
            .transform((config, context) => ({
                ...config,
                cameras: config.cameras.map((camera) => removeUrlLogin(camera, context)),
            })),
        images: z.record(imagePathSchema, z.string().refine(isBase64Image, 'invalidImage')),
    }),
);

/** Returns a backup of `config` with no images yet. Throws for a `config` that could not be restored. */
export function createBackup(config, deviceName) {
    return getBackupSchema().parse({
        format: BACKUP_FORMAT,
        version: CONFIG_FORMAT_VERSION,
        createdAt: new Date().toISOString(),
        deviceName,
        config,
        images: {},
    });
}
