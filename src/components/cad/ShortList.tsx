import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SectionLabel, Text } from '@/components/ui/text';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 100;

interface Props<Item> {
  label: string;
  items: readonly Item[];
  /** How many there are, where `items` holds only the first. */
  count?: number;
  note?: string;
  children: (item: Item) => ReactElement;
}

/** A labelled list within a sheet, of which the first few show. An empty one shows nothing. */
export function ShortList<Item>(props: Props<Item>): ReactElement | null {
  const { label, items, count = items.length, note, children } = props;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(items.length - shown, SHOWN_PER_PRESS);
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionLabel>
        {label} · {count.toLocaleString('en-US')}
      </SectionLabel>
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{children(item)}</Fragment>
      ))}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          spokenLabel={`Show ${more} more: ${label}`}
          size="small"
          variant="quiet"
          className="self-start"
          onPress={() => setShown(shown + more)}
        />
      )}
      {more <= 0 && count > items.length && (
        <Text variant="small" tone="muted">
          And {(count - items.length).toLocaleString('en-US')} more.
        </Text>
      )}
    </View>
  );
}

/** One entry of such a list, with its particulars beneath. */
export function Entry({ title, details }: { title: string; details: string[] }): ReactElement {
  return (
    <View>
      <Text variant="smallStrong">{title}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="small" tone="muted">
          {detail}
        </Text>
      ))}
    </View>
  );
}
