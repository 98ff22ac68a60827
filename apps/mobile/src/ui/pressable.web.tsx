import type { KeyboardEvent } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

// react-native-web activates only the `button` role with Space.
const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

export function Pressable(props: PressableProps) {
  return <NativePressable {...props} {...(props.role !== 'button' && SPACE_KEY_PROPS)} />;
}
