import { useRef } from 'react';

/**
 * Returns Pressable props that call `onPress({x, y})` with the point where the finger came down.
 * The point is undefined for a press from a keyboard or from assistive technology.
 */
export default function usePressLocation(onPress) {
    const locationRef = useRef(undefined);
    return {
        onPressIn({ nativeEvent: { locationX, locationY } }) {
            locationRef.current = locationX === undefined ? undefined : { x: locationX, y: locationY };
        },
        onPress() {
            onPress(locationRef.current);
            locationRef.current = undefined;
        },
    };
}
