export default function NotificationsScreen(): null {
  return null;
}
