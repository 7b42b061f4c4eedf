import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { NumberField } from '../form/fields';

type Props<Values extends FieldValues> = ComponentProps<typeof NumberField<Values>> & {
  range: [least: number, most: number];
};

/** A stepper that also takes a typed number. */
export function PiecesField<Values extends FieldValues>({ range, ...input }: Props<Values>): ReactElement {
  const { field } = useController({ control: input.control, name: input.name });
  const [least, most] = range;
  const stepBy = (change: number): void =>
    field.onChange(Math.max(least, Math.min(most, (field.value || 0) + change)));
  const shared = { variant: 'quiet', size: 'step', className: 'flex-1' } as const;
  return (
    <>
      <NumberField selectTextOnFocus large {...input} />
      <View className="flex-row gap-3">
        <Button label="One fewer" icon={Minus} {...shared} onPress={() => stepBy(-1)} />
        <Button label="One more" icon={Plus} {...shared} onPress={() => stepBy(1)} />
      </View>
    </>
  );
}
