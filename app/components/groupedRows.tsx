import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, RowSlice, Text } from '@/design-system';

export interface RowsGroup<Item> {
  title?: string;
  /** Quiet text at the end of the heading. */
  note?: string;
  items: readonly Item[];
}

interface Entry<Item> {
  group: RowsGroup<Item>;
  item: Item;
  index: number;
}

interface ListProps<Item> {
  data: Entry<Item>[];
  keyExtractor: (entry: Entry<Item>) => string;
  renderItem: (info: { item: Entry<Item> }) => ReactElement;
}

/** For `ScreenFrame`'s `list`: each group as a heading over a rounded card of rows. Empty groups are left out. */
export function groupedRows<Item extends { id: string }>(
  groups: RowsGroup<Item>[],
  renderRow: (item: Item) => ReactElement,
): ListProps<Item> {
  return {
    data: groups.flatMap((group) => group.items.map((item, index) => ({ group, item, index }))),
    keyExtractor: ({ group, item }) => `${group.title}/${item.id}`,
    renderItem: ({ item: { group, item, index } }) => {
      const last = index === group.items.length - 1;
      return (
        <View style={last && styles.end}>
          {index === 0 && !!group.title && (
            <View style={styles.heading}>
              <Text kind="section" level={2}>
                {group.title}
              </Text>
              {!!group.note && (
                <Text kind="small" tone="quiet">
                  {group.note}
                </Text>
              )}
            </View>
          )}
          <RowSlice first={index === 0} last={last}>
            {renderRow(item)}
          </RowSlice>
        </View>
      );
    },
  };
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.md,
    marginBottom: gap.md,
  },
  end: { marginBottom: gap.xl },
});
