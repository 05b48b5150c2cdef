import {
  Divider,
  type Loadable,
  type Pageable,
  QueryContent,
  radius,
  ShowMoreButton,
  Stack,
  StateCard,
  type StateCardProps,
  useTheme,
} from '@lepta/ui';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** A paged list, or rows derived from one. */
export type ListSource<Item> = Loadable<Item[]> & Pageable;

/** Makes a `ListSource` of a list that is read whole. */
export const ONE_PAGE = { hasNextPage: false, isFetchingNextPage: false, fetchNextPage: (): null => null };

interface ListScreenProps<Item> extends FrameProps {
  list: ListSource<Item>;
  /** A row far from the screen is unmounted, so it must keep no state of its own. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  empty: StateCardProps;
  /** Draws the rows as one ruled card, instead of spacing them apart. */
  divided?: boolean;
}

function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const look = { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <View style={[styles.slice, first && styles.first, last ? styles.last : styles.joined, look]}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

/**
 * A screen with a virtualised list, which loads its next page as the end nears. It recycles no views, since a screen
 * reader would meet recycled rows out of order.
 */
export function ListScreen<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
  divided,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const items = list.data ?? [];
  const scroll = useRef<FlatList<Item>>(null);
  useScrollToTop(scroll);
  const loadMore = (): unknown => list.hasNextPage && !list.isFetchingNextPage && list.fetchNextPage();

  return (
    <ScreenFrame {...frame}>
      <FlatList
        ref={scroll}
        {...useScrollProps()}
        data={items}
        keyExtractor={({ id }) => id}
        windowSize={3}
        onEndReachedThreshold={0.5}
        onEndReached={loadMore}
        renderItem={({ item, index }) =>
          divided ? (
            <CardSlice first={index === 0} last={index === items.length - 1}>
              {renderItem(item, index)}
            </CardSlice>
          ) : (
            <View style={index > 0 && styles.apart}>{renderItem(item, index)}</View>
          )
        }
        ListHeaderComponent={
          header ? (
            <Stack gap={16} style={styles.header}>
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <QueryContent query={list}>{() => list.hasNextPage || <StateCard {...empty} />}</QueryContent>
        }
        ListFooterComponent={<ShowMoreButton list={list} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16 },
  apart: { marginTop: 12 },
  slice: { paddingHorizontal: 16, borderLeftWidth: 1, borderRightWidth: 1 },
  // Rows can land between pixels, so each reaches under the next to leave no seam.
  joined: { paddingBottom: 1, marginBottom: -1 },
  first: {
    paddingTop: 4,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  last: {
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
});
