import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { FIXED_SERVER_URL } from '@/src/lib/serverAddress';
import { setPreferences } from '@/src/stores/preferences';
import { TextField } from '../form/fields';

interface Props<Values extends { server: string; email: string }> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field doesn't care what the schema turns the form into
  control: Control<Values, unknown, any>;
  onSubmitEditing?: () => void;
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export const SERVER_INPUT = {
  ...AS_TYPED,
  label: 'Server address',
  placeholder: 'parts.myteam.org',
  hint: 'A mentor can tell you your team’s.',
  icon: Server,
  inputMode: 'url',
} as const;

/** Which account, and on a phone which server: the web app talks to the one that served it. */
export function AddressFields<Values extends { server: string; email: string }>({
  control,
  onSubmitEditing,
}: Props<Values>): ReactElement {
  const serverUrl: string = useWatch({ control, name: 'server' as Path<Values> });
  return (
    <>
      {FIXED_SERVER_URL === null && (
        <TextField
          {...SERVER_INPUT}
          control={control}
          name={'server' as Path<Values>}
          onBlur={() => setPreferences({ serverUrl })}
        />
      )}
      <TextField
        {...AS_TYPED}
        control={control}
        name={'email' as Path<Values>}
        label="Email"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
