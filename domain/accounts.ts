import { z } from 'zod';
import { textField } from './fields';
import { LIMITS } from './limits';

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

export const signInSchema = z.object({
  email: emailField,
  password: passwordField.min(1, 'Password is required.'),
});

export const registerSchema = z.object({
  displayName: textField('Name'),
  email: emailField,
  password: newPasswordField,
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
