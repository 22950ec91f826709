import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/layout';
import { ListCardItem } from './ListCardItem';
import { screenStyles } from './Screen';

type Props<Item> = Pick<
  FlatListProps<Item>,
  'keyExtractor' | 'onEndReached' | 'initialNumToRender'
> & {
  items: Item[];
  renderRow(item: Item): ReactNode;
  /** The screen's content above the rows. It scrolls with them. */
  header: ReactNode;
};

/** The body of a screen that ends in a long `ListCard`. The screen sets `isScrollable={false}`. */
export function VirtualizedListCard<Item>({
  items,
  renderRow,
  header,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <FlatList
      {...listProps}
      data={items}
      windowSize={5}
      contentContainerStyle={[screenStyles.content, styles.content]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
