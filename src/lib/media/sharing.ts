/** Names come from users' text, where a slash would be taken for a folder. */
export const safeFileName = (name: string): string => name.replace(/[^\p{L}\p{N}._-]+/gu, '-');

/** This browser has no way to hand over a file. The message says what to do instead. */
export class ShareRefused extends Error {}
