// Android clicks when a TextInput is tapped, and unlike a Pressable it has no prop against that.
// @ts-expect-error React Native publishes no types for this module.
import SoundManager from 'react-native/Libraries/Components/Sound/SoundManager';

SoundManager.playTouchSound = (): void => {};
