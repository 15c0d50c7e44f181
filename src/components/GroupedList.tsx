import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';
import { CardSegment, type CardSegmentPosition } from './Card';
import { useScrollPadding } from './Screen';
import { SectionLabel } from './SectionLabel';

export interface ListGroup<Item> {
  key: string;
  /** Without a title, the group has no heading. A function is called only for a heading on screen. */
  title?: string | (() => string);
  detail?: string;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'heading'; title: string | (() => string); detail?: string; key: string }
  | ({ type: 'row'; item: Item } & CardSegmentPosition);

interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'ListEmptyComponent' | 'ListHeaderComponent' | 'onRefresh' | 'refreshing'
> {
  groups: readonly ListGroup<Item>[];
  /** Both functions must keep their identity between renders, or every row renders again. */
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

function flattenGroups<Item>(groups: readonly ListGroup<Item>[]): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { key, title, detail, items } of groups) {
    if (title) {
      entries.push({ type: 'heading', key, title, detail });
    }
    items.forEach((item, index) =>
      entries.push({ type: 'row', item, isFirst: index === 0, isLast: index === items.length - 1 }),
    );
  }
  return entries;
}

const getEntryType = (entry: { type: string }) => entry.type;

// With it, rows that are added at the top would arrive off screen.
const DISABLED = { disabled: true };

/** A virtualized list that shows each group as a heading over a card of rows. */
export const GroupedList = <Item,>({
  groups,
  getKey,
  renderRow,
  ...listProps
}: GroupedListProps<Item>) => {
  const entries = useMemo(() => flattenGroups(groups), [groups]);
  const getEntryKey = useCallback(
    (entry: ListEntry<Item>) =>
      entry.type === 'row' ? getKey(entry.item) : `heading:${entry.key}`,
    [getKey],
  );
  const renderEntry = useCallback(
    ({ item: entry }: { item: ListEntry<Item> }) =>
      entry.type === 'heading' ? (
        <SectionLabel
          title={typeof entry.title === 'string' ? entry.title : entry.title()}
          detail={entry.detail}
          isInList
        />
      ) : (
        <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.item)}
        </CardSegment>
      ),
    [renderRow],
  );

  return (
    <FlashList
      {...listProps}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      renderItem={renderEntry}
      contentContainerStyle={useScrollPadding()}
      maintainVisibleContentPosition={DISABLED}
    />
  );
};
