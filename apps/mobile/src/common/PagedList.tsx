import { ScrollBody, space } from '@shopbell/design';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { List } from '../state/queries';
import { NextPage } from './NextPage';
import { Pending } from './Pending';
import { usePullToRefresh } from './usePullToRefresh';

type Keyed = { id: string } | { userId: string };

interface PagedListProps<Item> {
  list: List<Item>;
  row: ComponentType<{ item: Item }>;
  empty: ReactElement;
  /** With no filters above it, it keeps its own distance from the header. */
  standsAlone?: boolean;
}

const keyOf = (item: Keyed): string => ('id' in item ? item.id : item.userId);

// Left on, a new row at the top would arrive scrolled out of sight.
const NO_ANCHOR = { disabled: true };

export function PagedList<Item extends Keyed>(props: PagedListProps<Item>): ReactElement {
  const { list, row: Row, empty, standsAlone } = props;
  const contentStyle = [styles.content, standsAlone && styles.alone];
  const { items, query } = list;
  const refreshControl = usePullToRefresh(query.refetch);
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <View style={styles.row}>
        <Row item={item} />
      </View>
    ),
    [Row],
  );

  if (items.length === 0 && !query.hasNextPage) {
    return (
      <ScrollBody refreshControl={refreshControl} contentContainerStyle={contentStyle}>
        {query.data ? empty : <Pending read={query} />}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      tabIndex={0}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      refreshControl={refreshControl}
      onStartReached={list.trim}
      onEndReachedThreshold={2}
      onEndReached={list.loadMore}
      ListFooterComponent={<NextPage list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  alone: { paddingTop: space.md },
  row: { paddingBottom: space.sm },
});
