import { choosePictureFit } from '../../../features/cameras/utils/pictureFit';

const LANDSCAPE = { width: 1920, height: 1080 };
const PORTRAIT = { width: 1080, height: 1920 };

test.each([
    ['a landscape picture covers a wide tile', LANDSCAPE, { width: 420, height: 230 }, 'cover'],
    ['a landscape picture is shown whole in a tall tile', LANDSCAPE, { width: 358, height: 484 }, 'contain'],
    ['a portrait picture is shown whole in a wide tile', PORTRAIT, { width: 420, height: 230 }, 'contain'],
    ['a picture of unknown size covers its tile', null, { width: 358, height: 484 }, 'cover'],
])('%s', (_, pictureSize, box, expectedFit) => {
    expect(choosePictureFit(pictureSize, box)).toBe(expectedFit);
});
