export function useNotificationToasts(): void {}
