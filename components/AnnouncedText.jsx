import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

/**
 * A live region, which iOS lacks. VoiceOver reads the string `children` when it changes and, where `role` is 'alert',
 * also when it appears.
 */
export default function AnnouncedText({ role, children, ...props }) {
    const previousText = useRef(role === 'alert' ? null : children);

    useEffect(() => {
        if (children && children !== previousText.current) {
            AccessibilityInfo.announceForAccessibility(children);
        }
        previousText.current = children;
    }, [children]);

    return (
        <Text role={role} {...props}>
            {children}
        </Text>
    );
}
