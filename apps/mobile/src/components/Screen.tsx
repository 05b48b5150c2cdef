import { Stack } from '@lepta/ui';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** A screen whose content scrolls as a whole. */
export function Screen({ children, ...frame }: FrameProps & { children?: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scroll} {...useScrollProps()}>
        <Stack gap={16}>{children}</Stack>
      </ScrollView>
    </ScreenFrame>
  );
}
