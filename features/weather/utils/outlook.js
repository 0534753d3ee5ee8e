import dayjs from 'dayjs';
import countBy from 'lodash/countBy';
import inRange from 'lodash/inRange';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { HOUR_MS } from '../../../constants/time';
import { getCondition, isNightSymbol, isWetCondition } from './conditions';

const FORECAST_DAY_COUNT = 6;
const UPCOMING_HOUR_COUNT = 24;
const DAYTIME_START_HOUR = 7;
const DAYTIME_END_HOUR = 20;
const WET_DAY_MIN_PRECIPITATION_MM = 1;

/** Splits a step into hours. A six-hour step's temperature is interpolated and its precipitation is spread evenly. */
function splitStep(step, nextStep = step) {
    const durationMs = step.endTime - step.time;
    const temperatureChange = nextStep.temperature - step.temperature;
    const condition = getCondition(step.symbolCode);
    return range(step.time, step.endTime, HOUR_MS).map((time) => ({
        time,
        temperature: step.temperature + (temperatureChange * (time - step.time)) / durationMs,
        precipitation: step.precipitation === null ? null : (step.precipitation * HOUR_MS) / durationMs,
        humidity: step.humidity,
        windSpeed: step.windSpeed,
        condition,
        isNight: isNightSymbol(step.symbolCode),
    }));
}

/** A step can span midnight, so its maximum is dated at its warmer end and its minimum at its colder end. */
function listTemperatureSamples(step, nextStep = step) {
    const ends = [step.time, step.endTime - 1];
    const [colderTime, warmerTime] = nextStep.temperature >= step.temperature ? ends : ends.reverse();
    return [
        { time: step.time, temperature: step.temperature },
        { time: colderTime, temperature: step.minTemperature },
        { time: warmerTime, temperature: step.maxTemperature },
    ].filter((sample) => sample.temperature !== null);
}

/** Returns the total in mm, or null if no hour has a known amount. */
export function sumPrecipitation(hours) {
    const knownHours = hours.filter((hour) => hour.precipitation !== null);
    return knownHours.length > 0 ? sumBy(knownHours, 'precipitation') : null;
}

/** Returns the most frequent wet condition of a wet day, and otherwise the most frequent daytime condition. */
function selectDayCondition(hours, precipitation) {
    const knownHours = hours.filter((hour) => hour.condition !== 'unknown');
    const isWetDay = precipitation >= WET_DAY_MIN_PRECIPITATION_MM;
    const wetHours = isWetDay ? knownHours.filter((hour) => isWetCondition(hour.condition)) : [];
    const daytimeHours = knownHours.filter((hour) =>
        inRange(new Date(hour.time).getHours(), DAYTIME_START_HOUR, DAYTIME_END_HOUR),
    );
    const candidates = [wetHours, daytimeHours, knownHours].find((list) => list.length > 0) ?? hours;
    const counts = countBy(candidates, 'condition');
    return maxBy(Object.keys(counts), (condition) => counts[condition]);
}

function summarizeDay(day, allHours, allSamples) {
    const startTime = day.startOf('day').valueOf();
    const endTime = day.endOf('day').valueOf();
    const isInDay = ({ time }) => time >= startTime && time <= endTime;
    const hours = allHours.filter(isInDay);
    const temperatures = allSamples.filter(isInDay).map((sample) => sample.temperature);
    if (hours.length === 0 || temperatures.length === 0) {
        return null;
    }
    const precipitation = sumPrecipitation(hours);
    return {
        startTime,
        hours,
        precipitation,
        high: Math.max(...temperatures),
        low: Math.min(...temperatures),
        condition: selectDayCondition(hours, precipitation),
    };
}

/**
 * Returns `{ current, upcomingHours, days, fetchedAt, isFetchedToday }` at `time`, with days in the device's time
 * zone, or null once the forecast has no hour left.
 */
export function createOutlook({ steps, fetchedAt }, time) {
    const hours = steps.flatMap((step, index) => splitStep(step, steps[index + 1]));
    const samples = steps.flatMap((step, index) => listTemperatureSamples(step, steps[index + 1]));
    const upcomingHours = hours.filter((hour) => hour.time + HOUR_MS > time).slice(0, UPCOMING_HOUR_COUNT);
    const days = range(FORECAST_DAY_COUNT).flatMap((offset) => {
        const day = summarizeDay(dayjs(time).add(offset, 'day'), hours, samples);
        return day ? [{ ...day, isToday: offset === 0 }] : [];
    });
    if (upcomingHours.length === 0 || days.length === 0) {
        return null;
    }
    const isFetchedToday = dayjs(fetchedAt).isSame(time, 'day');
    return { current: upcomingHours[0], upcomingHours, days, fetchedAt, isFetchedToday };
}
