/** False only in a browser on plain HTTP, where a closed tab can't reopen without a connection. */
export const REOPENS_OFFLINE: boolean = true;

/** A native app is installed already. */
export function keepInstalled(_onNewVersion: (restart: () => void) => void): void {}

export function protectStorage(): void {}
