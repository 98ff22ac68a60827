/** Use this Pressable for a checkbox, radio or switch: its browser version adds the Space key. */
export { Pressable } from 'react-native';
