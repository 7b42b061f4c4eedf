export default function CreateAccountScreen(): null {
  return null;
}
