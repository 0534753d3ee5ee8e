import sortBy from 'lodash/sortBy';
import sortedUniqBy from 'lodash/sortedUniqBy';
import { z } from 'zod';

import { HOUR_MS } from '../../constants/time';

const MAX_ENTRY_COUNT = 1000;

const optionalNumberSchema = z.number().nullish();

const periodSchema = z
    .object({
        summary: z.object({ symbol_code: z.string().nullish() }).nullish(),
        details: z
            .object({
                precipitation_amount: optionalNumberSchema,
                air_temperature_min: optionalNumberSchema,
                air_temperature_max: optionalNumberSchema,
            })
            .nullish(),
    })
    .nullish();

const entrySchema = z.object({
    time: z.iso.datetime().transform((text) => Date.parse(text)),
    data: z.object({
        instant: z.object({
            details: z.object({
                air_temperature: z.number(),
                relative_humidity: optionalNumberSchema,
                wind_speed: optionalNumberSchema,
            }),
        }),
        next_1_hours: periodSchema,
        next_6_hours: periodSchema,
        next_12_hours: periodSchema,
    }),
});

const responseSchema = z.object({
    properties: z.object({ timeseries: z.array(entrySchema.nullable().catch(null)).max(MAX_ENTRY_COUNT) }),
});

/** Returns the periods that an entry has, starting with the one whose length is nearest to `hourCount`. */
function listPeriods(data, hourCount) {
    const periods = [1, 6, 12].map((length) => ({ length, ...data[`next_${length}_hours`] }));
    return sortBy(periods, ({ length }) => Math.abs(length - hourCount));
}

function createStep({ time, data }, endTime) {
    const hourCount = (endTime - time) / HOUR_MS;
    const periods = listPeriods(data, hourCount);
    const exactDetails = periods.find(({ length }) => length === hourCount)?.details;
    const precipitationPeriod = periods.find(({ details }) => details?.precipitation_amount != null);
    return {
        time,
        endTime,
        temperature: data.instant.details.air_temperature,
        humidity: data.instant.details.relative_humidity ?? null,
        windSpeed: data.instant.details.wind_speed ?? null,
        symbolCode: periods.find(({ summary }) => summary?.symbol_code)?.summary.symbol_code ?? null,
        precipitation: precipitationPeriod
            ? precipitationPeriod.details.precipitation_amount * Math.min(1, hourCount / precipitationPeriod.length)
            : null,
        minTemperature: exactDetails?.air_temperature_min ?? null,
        maxTemperature: exactDetails?.air_temperature_max ?? null,
    };
}

/**
 * Converts a Locationforecast 2.0 response, whose periods overlap, to consecutive steps that do not. Units are °C, mm
 * and m/s, and an unknown value is null. An entry without a temperature is skipped. Throws if no entry is usable.
 */
export function parseForecast(body) {
    const validEntries = responseSchema.parse(body).properties.timeseries.filter(Boolean);
    const entries = sortedUniqBy(sortBy(validEntries, 'time'), 'time');
    if (entries.length === 0) {
        throw new Error('The forecast response has no entry with a time and a temperature');
    }
    return entries.map((entry, index) => createStep(entry, entries[index + 1]?.time ?? entry.time + HOUR_MS));
}
