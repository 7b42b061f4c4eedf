import { createTransport } from 'nodemailer';
import { accountCalls } from '@/domain/api/accounts';
import { SIGN_IN_LINK_MINUTES } from '@/domain/teams/accounts';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { countAttempt } from '@/server/core/http/rateLimits';
import { forbidden } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { originFor, scannable } from '../teams/scannableLink';
import { createLinkForMember, createSignInLink, redeemSignInLink } from './signInLinks';

export function linkRoutes(routes: Routes, context: Context): void {
  const mailLink = linkMailer(context);
  const options = { mailsLinks: mailLink !== null };

  routes.add(accountCalls.signInOptions, 'anyone', () => options);

  routes.add(accountCalls.mailLink, 'anyone', async ({ body: { email }, ip, log }, reply) => {
    if (mailLink) {
      await countAttempt(context, { mailsPerEmail: email, mailsPerEmailDaily: email, mailsPerNetwork: ip });
      // After the reply, whose timing would otherwise tell who has an account.
      reply.raw.once('close', () => {
        mailLink(email).catch((error: Error) => log.error(`A sign-in link wasn’t mailed: ${error.message}`));
      });
    }
    return options;
  });

  routes.add(accountCalls.redeemLink, 'anyone', ({ body }) => redeemSignInLink(context, body));

  routes.add(accountCalls.linkForMember, { role: 'admin', of: 'teams' }, (request) => {
    const { actor, params } = request;
    // It would let anyone at a tablet left signed in get past the current password.
    if (params.userId === actor.userId) throw forbidden('Change your own password under Account.');
    return writeTeamAs(context, actor, async (tx) =>
      scannable(
        await createLinkForMember(
          tx,
          { userId: params.userId, madeBy: actor.userId },
          originFor(context, request),
        ),
      ),
    );
  });
}

/** Null where the operator has set up no mail. */
function linkMailer(context: Context): ((email: string) => Promise<void>) | null {
  const { smtpUrl, publicUrl, mailFrom } = context.settings;
  if (!smtpUrl) return null;
  if (!publicUrl) throw new Error('SMTP_URL needs PUBLIC_URL too: sign-in links are built from it.');
  const transport = createTransport(smtpUrl);
  const from = mailFrom ?? { name: 'Robot Parts', address: `no-reply@${new URL(publicUrl).hostname}` };

  return async (email) => {
    const link = await createSignInLink(context, { email, serverUrl: publicUrl, delivery: 'mailed' });
    if (link)
      await transport.sendMail({ from, to: email, subject: 'Sign in to Robot Parts', text: letter(link) });
  };
}

// Holds nothing that a user typed, so it can't carry a stranger's words to someone's inbox.
const letter = (link: string): string => `Open this link to sign in to Robot Parts:

${link}

It works once, for ${SIGN_IN_LINK_MINUTES} minutes. You can then set a new password.
If it is the first link that you use from an email, it clears your old password
and signs your other devices out.

If you did not ask for it, ignore this email.
`;
