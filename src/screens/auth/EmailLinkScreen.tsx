import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { accountCalls } from '@/domain/api/accounts';
import { linkRequestSchema, SIGN_IN_LINK_MINUTES } from '@/domain/teams/accounts';
import { FirstLinkWarning } from '@/src/components/account/linkParts';
import { AddressFields } from '@/src/components/auth/AddressFields';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { signedOutApi, useMailsLinks, useServerAddress } from '@/src/components/auth/signedOutApi';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { serverAddressField } from '@/src/lib/serverAddress';

const formSchema = linkRequestSchema.extend({ server: serverAddressField });

const WITHOUT_MAIL =
  'This server doesn’t send mail. Ask a team admin for a sign-in link: they make it under Admin, Members. Whoever runs the server can make one too.';

export default function EmailLinkScreen(): ReactElement {
  const mailsLinks = useMailsLinks();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(formSchema, { server: useServerAddress(), email: '' });
  const submission = useSubmit(form, async ({ server, email }) => {
    setSentTo(null);
    const reply = await signedOutApi(server)(accountCalls.mailLink, { body: { email } });
    if (!reply.mailsLinks) throw new Error(WITHOUT_MAIL);
    setSentTo(email);
  });
  if (mailsLinks === false) return <AuthColumn title="Forgot your password?" subtitle={WITHOUT_MAIL} />;
  return (
    <AuthColumn
      title="Forgot your password?"
      subtitle="We’ll email you a sign-in link. Then you can set a new one."
    >
      <AddressFields control={form.control} onSubmitEditing={submission.submit} />
      <FirstLinkWarning />
      {sentTo && (
        <Callout tone="done" icon={MailCheck}>
          If {sentTo} has an account, a link is on its way. It works once, for {SIGN_IN_LINK_MINUTES} minutes.
        </Callout>
      )}
      <SubmitButton label={sentTo ? 'Send another' : 'Send link'} {...submission} />
    </AuthColumn>
  );
}
