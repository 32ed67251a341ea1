import { memo, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Divider } from '@/ui/ListGroup';
import { SectionHeading } from '@/ui/Section';
import { CARD_GAP } from '@/ui/theme';

import type { Destination } from '../searchResults';

export interface ResultRowProps<Item> {
  item: Item;
  onOpen: (destination: Destination) => void;
}

export interface Slot<Item> {
  key: string | number;
  /** Undefined hides the row. */
  item: Item | undefined;
  /** Mounts the row ahead of its first item. */
  placeholder: Item | undefined;
}

interface RowProps<Item> {
  Row: ComponentType<ResultRowProps<Item>>;
  onOpen: (destination: Destination) => void;
}

type SlotViewProps<Item> = RowProps<Item> & Omit<Slot<Item>, 'key'> & { hasDivider: boolean };

function SlotView<Item>({ Row, item, placeholder, hasDivider, onOpen }: SlotViewProps<Item>) {
  const [lastItem, setLastItem] = useState(item);
  if (item !== undefined && item !== lastItem) setLastItem(item);
  const mountedItem = item ?? lastItem ?? placeholder;
  if (mountedItem === undefined) return null;
  return (
    <View style={item === undefined && styles.hidden}>
      {hasDivider && <Divider />}
      <Row item={mountedItem} onOpen={onOpen} />
    </View>
  );
}

// The compiler does not memoize the elements of a list.
const MemoizedSlotView = memo(SlotView) as typeof SlotView;

interface ResultSectionProps<Item> extends RowProps<Item> {
  title: string;
  /** Those with an item come first. */
  slots: Slot<Item>[];
}

/**
 * A titled card that hides rows instead of unmounting them, and itself when it has none. Mounting
 * a screen of rows does not fit in a keystroke's frame, and updating them does.
 */
export function ResultSection<Item>({ title, slots, Row, onOpen }: ResultSectionProps<Item>) {
  return (
    <View style={slots[0]?.item === undefined && styles.hidden}>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {slots.map(({ key, item, placeholder }, index) => (
          <MemoizedSlotView
            key={key}
            Row={Row}
            item={item}
            placeholder={placeholder}
            hasDivider={index > 0}
            onOpen={onOpen}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: CARD_GAP },
  hidden: { display: 'none' },
});
