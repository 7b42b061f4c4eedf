import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** A value, a badge, or a control when the row itself isn't pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export function ListRow({ title, detail, icon, trailing, onPress }: Props): ReactElement {
  const contents = (
    <>
      {icon && <Icon as={icon} tone="muted" />}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing && <View className="flex-row items-center gap-2">{trailing}</View>}
    </>
  );
  if (!onPress) return <View className={ROW}>{contents}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW} active:bg-sunken`}>
      {contents}
      <Icon as={ChevronRight} tone="muted" />
    </Pressable>
  );
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} className={index > 0 ? 'border-t border-hairline' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
