import { render } from '@testing-library/react-native';
import { requireNativeView } from 'expo';
import { Pressable, View } from 'react-native';
import { Path } from 'react-native-svg';

import { listIosProblems } from './support/listIosProblems';

const CameraView = requireNativeView('SconceHome');

test.each([
    { problem: 'text outside a Text', element: <View>{0}</View> },
    { problem: 'path data', element: <Path d="M 0 NaN" /> },
    { problem: 'not finite', element: <View style={{ width: NaN }} /> },
    { problem: 'colour', element: <View style={{ backgroundColor: 'oklch(0.5 0.1 20)' }} /> },
    {
        problem: 'hides the control',
        element: (
            <View accessible>
                <Pressable />
            </View>
        ),
    },
    { problem: 'VoiceOver skips', element: <View role="img" /> },
    { problem: 'Swift declares', element: <CameraView mode="video" /> },
])('the check for "$problem" finds it', ({ problem, element }) => {
    expect(listIosProblems(render(element).toJSON())).toEqual([expect.stringContaining(problem)]);
});
