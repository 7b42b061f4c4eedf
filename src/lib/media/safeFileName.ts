/** Names come from users' text, where a slash would be taken for a folder. */
export const safeFileName = (name: string): string => name.replace(/[^\p{L}\p{N}._-]+/gu, '-');
