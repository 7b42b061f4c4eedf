export default function ForgotPasswordScreen(): null {
  return null;
}
