import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

type CheckableProps = Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> & {
  onKeyDown: (event: KeyboardEvent) => void;
};

/** Makes a pressable a control that is on or off. On the web only a button answers Space by itself. */
export const checkable = (
  role: 'radio' | 'checkbox' | 'switch',
  checked: boolean,
  onPress: () => unknown,
): CheckableProps => ({
  role,
  'aria-checked': checked,
  onPress: () => onPress(),
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
