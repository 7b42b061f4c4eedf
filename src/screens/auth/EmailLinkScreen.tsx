import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { accountCalls } from '@/domain/api/accounts';
import { linkRequestSchema, SIGN_IN_LINK_MINUTES } from '@/domain/teams/accounts';
import { AddressFields } from '@/src/components/auth/AddressFields';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { signedOutApi, useServerAddress } from '@/src/components/auth/signedOutApi';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { serverAddressField } from '@/src/lib/serverAddress';

const formSchema = linkRequestSchema.extend({ server: serverAddressField });

export default function EmailLinkScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(formSchema, { server: useServerAddress(), email: '' });
  const submission = useSubmit(form, async ({ server, email }) => {
    setSentTo(null);
    const { mailsLinks } = await signedOutApi(server)(accountCalls.mailLink, { body: { email } });
    if (!mailsLinks)
      throw new Error('This server doesn’t send mail. Ask whoever runs it for a sign-in link.');
    setSentTo(email);
  });
  return (
    <AuthColumn title="Forgot your password?" subtitle="Sign in with a link, then set a new one.">
      <AddressFields control={form.control} onSubmitEditing={submission.submit} />
      {sentTo && (
        <Callout tone="done" icon={MailCheck}>
          If {sentTo} has an account, a link is on its way. It works once, for {SIGN_IN_LINK_MINUTES} minutes.
        </Callout>
      )}
      <SubmitButton label={sentTo ? 'Send another' : 'Send link'} {...submission} />
    </AuthColumn>
  );
}
