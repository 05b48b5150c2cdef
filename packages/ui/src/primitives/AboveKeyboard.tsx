import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';

/**
 * Keeps its content clear of the keyboard. `KeyboardAvoidingView` knows only of the events since it was mounted,
 * and Android sends none for a keyboard that stays open, so until the next one a spacer stands for it.
 */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [keyboard, setKeyboard] = useState(() => Platform.OS === 'android' && Keyboard.metrics());
  const [covered, setCovered] = useState(0);

  useEffect(() => {
    if (!keyboard) return;
    const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
      Keyboard.addListener(event, () => setKeyboard(false)),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, [keyboard]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        if (keyboard) setCovered(Math.max(0, layout.y + layout.height - keyboard.screenY));
      }}
    >
      {children}
      {keyboard && <View testID="open-keyboard" style={{ height: covered }} />}
    </KeyboardAvoidingView>
  );
}
