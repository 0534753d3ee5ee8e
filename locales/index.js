import lead from './en/lead.json';
import cameras from './en/cameras.json';
import streams from './en/streams.json';
import video from './en/video.json';
import home from './en/home.json';
import comfort from './en/comfort.json';
import safety from './en/safety.json';
import dashboard from './en/dashboard.json';
import info from './en/info.json';
import wall from './en/wall.json';
import backup from './en/backup.json';

export const english = {
    ...lead,
    ...cameras,
    ...streams,
    ...video,
    ...home,
    ...comfort,
    ...safety,
    ...dashboard,
    ...info,
    ...wall,
    ...backup,
};

export const translationLoaders = {};
