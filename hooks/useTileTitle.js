import useDefaultTitle from './useDefaultTitle';

/** Returns the title that the owner gave `tile`, or else its default title. */
export default function useTileTitle(tile) {
    const defaultTitle = useDefaultTitle(tile);
    return tile.title || defaultTitle;
}
