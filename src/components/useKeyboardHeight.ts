import {useKeyboardState} from 'react-native-keyboard-controller';

export const useKeyboardHeight = () =>
  useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
