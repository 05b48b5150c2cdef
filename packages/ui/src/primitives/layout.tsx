import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import type { Space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useFontScale } from './Text';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  flex?: boolean;
}

export function Stack({ gap = 12, padding, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      // Flat, or on the web the inline `gap` and `padding` would beat a style sheet's `rowGap` and `paddingTop`.
      style={StyleSheet.flatten([
        { gap, padding, alignItems: align, justifyContent: justify },
        flex && styles.flex,
        style,
      ])}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface SplitRowProps extends StackProps {
  /** Stands at the right, and moves under the children rather than leave them less than `minWidth`. */
  end?: ReactNode;
  minWidth?: number;
}

export function SplitRow({ end, minWidth = 88, style, children, ...props }: SplitRowProps): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return (
    <Row {...props} wrap style={[styles.split, style]}>
      <View style={[styles.cell, { flexBasis }]}>{children}</View>
      {!!end && <View style={styles.end}>{end}</View>}
    </Row>
  );
}

const keyOf = (child: ReactNode, index: number): string | number =>
  (isValidElement(child) && child.key) || index;

interface GridProps {
  /** A cell moves to the next line rather than get narrower than this. */
  minWidth?: number;
  gap?: Space;
  children: ReactNode;
}

/** Cells of equal width. */
export function Grid({ minWidth = 112, gap = 8, children }: GridProps): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.toArray(children).map((child, index) => (
        <View key={keyOf(child, index)} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

/** Draws a rule between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={keyOf(child, index)}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Takes no touch or focus, and screen readers pass over it. `inert` is the web's way to say so. */
export function DecorativeView({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden {...{ inert: true }} style={styles.decoration}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  split: { rowGap: 0 },
  end: { marginLeft: 'auto', maxWidth: '100%' },
  decoration: { pointerEvents: 'none' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
