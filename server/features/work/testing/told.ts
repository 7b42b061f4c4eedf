/** What this person has been notified of about a part, of one kind, oldest first. */
export async function told(person, part, kind) {
  const { notifications } = await person.get('/notifications');
  return notifications
    .filter((notification) => notification.partId === part.id && notification.kind === kind)
    .map(({ message }) => message)
    .reverse();
}
