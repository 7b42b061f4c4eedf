export function NotificationBell(): null {
  return null;
}
