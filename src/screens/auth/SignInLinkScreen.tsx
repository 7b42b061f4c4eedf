export default function SignInLinkScreen(): null {
  return null;
}
