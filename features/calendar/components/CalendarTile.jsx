import TileFrame from '../../../components/tile/TileFrame';
import TileSections from '../../../components/tile/TileSections';
import useFormFactor from '../../../hooks/useFormFactor';
import useTheme from '../../../hooks/useTheme';
import useTile from '../../../hooks/useTile';
import useTileTitle from '../../../hooks/useTileTitle';
import { openTileSheet } from '../../../stores/overlayStore';
import { createLazyComponent } from '../../../utils/lazyComponent';
import useSchedule from '../hooks/useSchedule';
import { getCalendarColors } from '../utils/calendarColors';
import { getCalendarLayout } from '../utils/calendarLayout';
import { describeNextEvent } from '../utils/calendarText';
import { PHONE_DAY_COUNT } from '../utils/schedule';
import Agenda from './Agenda';
import CalendarStatusTile from './CalendarStatusTile';
import CountdownCards from './CountdownCards';
import CountdownRows from './CountdownRows';
import DayStrip from './DayStrip';
import NextEvent from './NextEvent';
import TodayDate from './TodayDate';
import WeekColumns from './WeekColumns';

const CalendarPanel = createLazyComponent(() => import('./CalendarPanel'));

export default function CalendarTile({ tile }) {
    const { contentWidth, contentHeight } = useTile();
    const colors = getCalendarColors(useTheme(), tile.colour);
    const isPhone = useFormFactor() === 'phone';
    const { status, todayTime, events, nextEvent, days: allDays, countdowns } = useSchedule();
    const title = useTileTitle(tile);

    if (status !== 'ready') {
        return <CalendarStatusTile title={title} status={status} countdowns={countdowns} />;
    }

    const days = isPhone ? allDays.slice(0, PHONE_DAY_COUNT) : allDays;
    const frames = getCalendarLayout({
        width: contentWidth,
        height: contentHeight,
        dayCount: days.length,
        countdownCount: countdowns.length,
    });
    const openDay = (initialDayTime) => openTileSheet(CalendarPanel, { title, color: tile.colour, initialDayTime });
    const renderers = {
        date: (size) => <TodayDate todayTime={todayTime} colors={colors} {...size} />,
        strip: (size) => <DayStrip days={days} colors={colors} {...size} />,
        agenda: (size) => (
            <Agenda events={events} nextEvent={nextEvent} todayTime={todayTime} colors={colors} {...size} />
        ),
        nextEvent: (size) => (
            <NextEvent event={nextEvent} title={tile.title} todayTime={todayTime} colors={colors} {...size} />
        ),
        columns: (size) => (
            <WeekColumns days={days} nextEvent={nextEvent} colors={colors} onOpenDay={openDay} {...size} />
        ),
        countdownCards: (size) => <CountdownCards countdowns={countdowns} {...size} />,
        countdownRows: (size) => <CountdownRows countdowns={countdowns} {...size} />,
    };

    return (
        <TileFrame
            title={title}
            stateText={describeNextEvent(nextEvent, todayTime)}
            hasControls={Boolean(frames.columns)}
            onPress={() => openDay(todayTime)}
        >
            <TileSections frames={frames} renderers={renderers} />
        </TileFrame>
    );
}
