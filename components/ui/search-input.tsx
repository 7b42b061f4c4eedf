import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './button';
import { Input } from './input';

interface Props {
  label: string;
  /** Where the label is too long to fit. */
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, placeholder = label, value, onChange }: Props): ReactElement {
  return (
    <Input
      label={label}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value ? <IconButton icon={X} label="Clear search" tone="muted" onPress={() => onChange('')} /> : null
      }
    />
  );
}
