export default function AdminScreen(): null {
  return null;
}
