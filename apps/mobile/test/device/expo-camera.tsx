import { Component } from 'react';
import { View } from 'react-native';
import { deviceState } from '../support/device-state';
import { writePicture } from './expo-image-manipulator';

/** `answer` is what the user says when asked. `open` counts the previews on screen. */
export const camera = deviceState('camera', () => ({
  granted: false,
  answer: true,
  asked: 0,
  open: 0,
  shots: 0,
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

  async takePictureAsync() {
    const picture = { name: `shot ${++camera.shots}`, width: 4032, height: 3024, gps: '40.7,-74.0' };
    return { ...picture, uri: writePicture('Camera', picture) };
  }

  render() {
    if (this.props.children) throw new Error('CameraView takes no children');
    return <View testID="camera" />;
  }
}
