export default function MembersScreen(): null {
  return null;
}
