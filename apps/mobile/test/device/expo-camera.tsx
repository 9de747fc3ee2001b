import { Component } from 'react';
import { Platform, View } from 'react-native';
import { deviceState } from '../support/device-state';
import { writePicture } from './expo-image-manipulator';

/** `answer` is what the user says when asked. `open` counts the previews on screen. `tilt` is how far clockwise
 * the camera turns a photo from what the screen showed. With `turnsPixels`, as on some Androids, no tag tells of it. */
export const camera = deviceState('camera', () => ({
  granted: false,
  answer: true,
  asked: 0,
  open: 0,
  shots: 0,
  tilt: 0,
  turnsPixels: false,
}));

export const Camera = {
  getCameraPermissionsAsync: async () => ({ granted: camera.granted }),
  async requestCameraPermissionsAsync() {
    camera.asked++;
    return { granted: (camera.granted ||= camera.answer) };
  },
};

export class CameraView extends Component {
  componentDidMount() {
    camera.open++;
    if (camera.granted) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera permissions not granted' });
  }

  componentWillUnmount() {
    camera.open--;
  }

  async takePictureAsync({ exif = false } = {}) {
    const isIos = Platform.OS === 'ios';
    const sensor = { width: 4032, height: 3024 };
    // iOS cuts the photo to the finder, and Android keeps the whole upright frame.
    const upright = { width: 3024, height: isIos ? 2268 : 4032 };
    const size = camera.tilt % 180 ? { width: upright.height, height: upright.width } : upright;
    const picture = { name: `shot ${++camera.shots}`, ...size, turned: camera.tilt, gps: '40.7,-74.0' };
    const isTagged = isIos || !camera.turnsPixels;
    const Orientation = isTagged ? { 0: 6, 90: 3, 180: 8, 270: 1 }[camera.tilt] : 0;
    return {
      // Asked for its tags, Android leaves the pixels as the sensor gave them, and reports their size.
      ...(exif && isTagged && !isIos ? sensor : size),
      ...(exif && { exif: { Orientation } }),
      uri: writePicture('Camera', picture),
    };
  }

  render() {
    if (this.props.children) throw new Error('CameraView takes no children');
    return <View testID="camera" />;
  }
}
