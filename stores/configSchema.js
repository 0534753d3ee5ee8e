import { z } from 'zod';

import { BACKGROUND_PRESETS, DEFAULT_ACCENT } from '../constants/colors';
import { MAX_PAGE_COUNT, MAX_TILE_HEIGHT, MAX_TILE_WIDTH } from '../constants/grid';
import { findLayoutViolation } from './layoutValidation';

export const CONFIG_FORMAT_VERSION = 1;

const idSchema = z.string().min(1);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const percentSchema = z.number().min(0).max(100);
const minuteOfDaySchema = z.int().min(0).max(1439);
/** Issues with the messages 'unsafePath', 'tileOverlap', 'tileOutOfBounds' and 'duplicateId' name their cause. */
export const imagePathSchema = z.string().regex(/^images\/[\w-]+\.(jpg|png)$/, 'unsafePath');

const cameraSchema = z.object({
    id: z.string().regex(/^[\w-]+$/),
    name: z.string(),
    url: z.string().regex(/^rtsps?:\/\//),
    username: z.string(),
    passwordRef: z
        .string()
        .regex(/^[\w.-]+$/)
        .nullable(),
    codec: z.enum(['h264', 'h265']),
    audio: z.enum(['g711', 'aac', 'none']),
    source: z.enum(['manual', 'onvif', 'probe']),
    certificateFingerprint: z.string().nullable().default(null),
    doorbellAccessoryId: idSchema.nullable().default(null),
    createdAt: z.iso.datetime(),
});

const floorPlanSchema = z.object({
    id: idSchema,
    name: z.string(),
    imagePath: imagePathSchema,
    aspectRatio: z.number().positive(),
    pins: z.array(z.object({ accessoryId: idSchema, xPct: percentSchema, yPct: percentSchema })),
});

const countdownSchema = z.object({ id: idSchema, title: z.string(), date: z.iso.date() });

const referenceSchema = z.object({
    homeName: z.string(),
    roomName: z.string(),
    accessoryName: z.string(),
    name: z.string(),
    type: z.string(),
});

const settingsSchema = z.object({
    // null selects the form factor's default, and 0 turns dimming off.
    dimAfterSec: z.int().min(0).max(86400).nullable().default(null),
    wakeTouch: z.boolean().default(true),
    wakeCamera: z.boolean().default(false),
    wakeMotionAccessoryId: idSchema.nullable().default(null),
    nightHours: z.object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema }).nullable().default(null),
    backgroundPreset: z.enum(Object.keys(BACKGROUND_PRESETS)).default('midnight'),
    backgroundPath: imagePathSchema.nullable().default(null),
    accent: colorSchema.default(DEFAULT_ACCENT),
    tempUnit: z.enum(['C', 'F']).default('C'),
    homeId: idSchema.nullable().default(null),
    calendarId: idSchema.nullable().default(null),
    calendarReference: z.object({ title: z.string(), sourceName: z.string() }).nullable().default(null),
    weatherLat: z.number().min(-90).max(90).nullable().default(null),
    weatherLon: z.number().min(-180).max(180).nullable().default(null),
});

function createTileSchema({ kind, configSchema }) {
    return z.object({
        id: idSchema,
        kind: z.literal(kind),
        x: z.int().min(0),
        y: z.int().min(0),
        w: z.int().min(1).max(MAX_TILE_WIDTH),
        h: z.int().min(1).max(MAX_TILE_HEIGHT),
        // An empty title or icon, and a null colour, select the default of the tile's kind or device.
        title: z.string(),
        icon: z.string(),
        colour: colorSchema.nullable(),
        accessoryIds: z.array(idSchema),
        config: configSchema,
        createdAt: z.iso.datetime(),
    });
}

function createLayoutSchema(tileDefinitions) {
    const tileSchema = z.discriminatedUnion('kind', tileDefinitions.map(createTileSchema));
    const pageSchema = z.object({ id: idSchema, index: z.int().min(0), tiles: z.array(tileSchema) });
    return z
        .object({
            id: idSchema,
            formFactor: z.enum(['tablet', 'phone', 'shared']),
            pages: z.array(pageSchema).min(1).max(MAX_PAGE_COUNT),
            updatedAt: z.iso.datetime(),
        })
        .superRefine((layout, context) => {
            const violation = findLayoutViolation(layout);
            if (violation) {
                context.addIssue({ code: 'custom', message: violation });
            }
        });
}

function coversEachFormFactor(layouts) {
    const formFactors = layouts.map((layout) => layout.formFactor).sort();
    return ['shared', 'phone,tablet'].includes(formFactors.join());
}

/** Builds the schema of the stored configuration. `tileDefinitions` supply the schema of each kind's `config`. */
export function createConfigSchema(tileDefinitions) {
    return z.object({
        layouts: z
            .array(createLayoutSchema(tileDefinitions))
            .refine(coversEachFormFactor, 'Expected one shared layout, or one tablet and one phone layout'),
        cameras: z.array(cameraSchema),
        floorPlans: z.array(floorPlanSchema),
        countdowns: z.array(countdownSchema),
        settings: settingsSchema,
        references: z.record(idSchema, referenceSchema),
    });
}

export function createEmptyConfig() {
    const page = { id: 'first', index: 0, tiles: [] };
    return {
        layouts: [{ id: 'shared', formFactor: 'shared', pages: [page], updatedAt: new Date(0).toISOString() }],
        cameras: [],
        floorPlans: [],
        countdowns: [],
        settings: settingsSchema.parse({}),
        references: {},
    };
}
