// Gestures need no root in a browser, and the first screens then do without the library.
export { View as GestureRoot } from 'react-native';
