export default function AccountScreen(): null {
  return null;
}
