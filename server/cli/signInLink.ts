import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { emailField, SIGN_IN_LINK_MINUTES } from '@/domain/teams/accounts';
import { createSignInLink } from '@/server/features/auth/signInLinks';
import { databaseFileIn, DEFAULT_DATA_FOLDER, openDataFolder } from './dataFolder';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:8080';

export function addSignInLinkCommand(program: Command): void {
  program
    .command('sign-in-link')
    .description('print a link that signs someone in, for a forgotten password')
    .argument('<email>', 'their account’s email')
    .option('--data <folder>', 'where the database is kept', DEFAULT_DATA_FOLDER)
    .action(printSignInLink);
}

async function printSignInLink(typedEmail: string, { data }: { data: string }): Promise<void> {
  const { data: email } = emailField.safeParse(typedEmail);
  if (!email) throw new Error(`${typedEmail} is not an email address.`);
  if (!process.env.DATABASE_URL && !existsSync(databaseFileIn(data))) {
    throw new Error(`There is no database in ${data}. Name the server’s folder with --data.`);
  }

  const context = await openDataFolder(data);
  const { publicUrl } = context.settings;
  const link = await createSignInLink(context, {
    email,
    serverUrl: publicUrl ?? DEFAULT_SERVER_URL,
    delivery: 'printed',
  }).finally(context.close);
  if (!link) throw new Error(`No account has the email ${email}.`);

  console.log(link);
  console.error(`It works once, for ${SIGN_IN_LINK_MINUTES} minutes.`);
  if (!publicUrl) console.error(`Set PUBLIC_URL if people don’t reach the server at ${DEFAULT_SERVER_URL}.`);
}
