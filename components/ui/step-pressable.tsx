import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable } from 'react-native';

export type StepPressableProps = PropsWithChildren<{
  'aria-label': string;
  'aria-busy': boolean;
  disabled: boolean;
  onPress: () => void;
  onPressIn?: () => void;
  className: string;
}>;

/** Without gluestack, whose hover, press and focus states would each render before the tap's result could. */
export function StepPressable({ className, ...props }: StepPressableProps): ReactElement {
  return <Pressable role="button" {...props} className={`${className} active:opacity-70`} />;
}
