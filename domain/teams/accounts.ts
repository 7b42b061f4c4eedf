import { z } from 'zod';
import { idField, textField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { teamLabelSchema } from './teams';

export const emailField = z
  .string('Email is required.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address, like name@school.org.'));

const passwordField = z
  .string('Password is required.')
  .max(LIMITS.textLength, `A password can be up to ${LIMITS.textLength} characters.`);

export const newPasswordField = passwordField.min(8, 'Use at least 8 characters.');

/** A random id that a device keeps. Where it has signed in before, wrong guesses made elsewhere don't lock it out. */
const deviceIdField = z.string().min(16).max(LIMITS.textLength).optional();

export const signInSchema = z.object({
  email: emailField,
  password: passwordField.min(1, 'Password is required.'),
  deviceId: deviceIdField,
});

export const registerSchema = z.object({
  displayName: textField('Name'),
  email: emailField,
  password: newPasswordField,
  deviceId: deviceIdField,
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const SIGN_IN_LINK_MINUTES = 15;

/** The code of the refusal for a link that has expired or been used. */
export const LINK_SPENT = 'link_spent';

export const signInOptionsSchema = z.object({ mailsLinks: z.boolean() });

export const linkRequestSchema = z.object({ email: emailField });

export const linkTokenSchema = z.object({
  token: z.string('The link’s token is required.'),
  deviceId: deviceIdField,
});

export const linkSessionSchema = sessionSchema.extend({ hasPassword: z.boolean() });

export const accountSchema = z.object({
  user: userSchema,
  /** False where there is no password, or a sign-in link has just stood in for it. */
  needsCurrentPassword: z.boolean(),
  /** The teams that have nobody else, and so would be deleted with the account. */
  soleTeams: z.array(teamLabelSchema),
});

export const renameSchema = registerSchema.pick({ displayName: true });

export const passwordChangeSchema = z.object({
  currentPassword: passwordField.optional(),
  password: newPasswordField,
});

export const accountDeletionSchema = z.object({
  currentPassword: passwordField.optional(),
  /** The sole teams that the user has agreed to delete. */
  teamIds: z.array(idField).optional(),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
