import clamp from 'lodash/clamp';
import findLastIndex from 'lodash/findLastIndex';
import uniq from 'lodash/uniq';

import { DAY_MS, HOUR_MS } from '../../../constants/time';

const TIMELINE_START_HOUR = 8;
const TIMELINE_END_HOUR = 22;

const isBarEvent = (event) => event.isAllDay || event.endTime - event.startTime >= DAY_MS;

/** Gives each all-day or multi-day event the first lane that is free on its days. */
function createBars(days) {
    const lastIndexByLane = [];
    return uniq(days.flatMap((day) => day.events.filter(isBarEvent))).map((event) => {
        const hasEvent = (day) => day.events.includes(event);
        const [firstIndex, lastIndex] = [days.findIndex(hasEvent), findLastIndex(days, hasEvent)];
        const freeLane = lastIndexByLane.findIndex((index) => index < firstIndex);
        const lane = freeLane === -1 ? lastIndexByLane.length : freeLane;
        lastIndexByLane[lane] = lastIndex;
        return { event, firstIndex, lastIndex, lane };
    });
}

/** Returns `count` consecutive events, from the next event where the day has it, so that it is never hidden. */
function selectChipEvents(events, count, nextEvent) {
    const startIndex = Math.max(0, Math.min(events.indexOf(nextEvent), events.length - count));
    return events.slice(startIndex, startIndex + count);
}

/**
 * Fits the events of `days` into columns that are `height` points high. Returns `bars`, which span days, and for each
 * day a column `{ laneCount, chipEvents, hiddenCount }`. A column with hidden events reserves `overflowHeight`.
 */
export function arrangeEvents(days, { nextEvent, height, barHeight, chipHeight, overflowHeight }) {
    const maxLaneCount = Math.floor((height - chipHeight - overflowHeight) / barHeight);
    const bars = createBars(days).filter(({ lane }) => lane < maxLaneCount);
    const columns = days.map((day, index) => {
        const dayBars = bars.filter((bar) => bar.firstIndex <= index && index <= bar.lastIndex);
        const laneCount = Math.max(0, ...dayBars.map(({ lane }) => lane + 1));
        const timedEvents = day.events.filter((event) => !isBarEvent(event));
        const freeHeight = height - laneCount * barHeight;
        const fitsAll =
            dayBars.length + timedEvents.length === day.events.length && timedEvents.length * chipHeight <= freeHeight;
        const chipCount = Math.floor((freeHeight - (fitsAll ? 0 : overflowHeight)) / chipHeight);
        const chipEvents = selectChipEvents(timedEvents, chipCount, nextEvent);
        return { laneCount, chipEvents, hiddenCount: day.events.length - dayBars.length - chipEvents.length };
    });
    return { bars, columns };
}

/**
 * Returns flex weights that spread `events` over the spare height of a column by their time of day: `gaps`, before each
 * event and after the last, and `durations`.
 */
export function getTimelineWeights(events, day) {
    const getHour = (time) => clamp((time - day.startTime) / HOUR_MS, TIMELINE_START_HOUR, TIMELINE_END_HOUR);
    const startHours = [...events.map((event) => getHour(event.startTime)), TIMELINE_END_HOUR];
    const endHours = events.map((event) => getHour(event.endTime));
    return {
        gaps: startHours.map((hour, index) => Math.max(0, hour - (endHours[index - 1] ?? TIMELINE_START_HOUR))),
        durations: endHours.map((hour, index) => Math.max(0, hour - startHours[index])),
    };
}
