export default function DashboardScreen(): null {
  return null;
}
