export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  tableFileBytes: 10 * MEGABYTE,
  tableUnpackedBytes: 100 * MEGABYTE,
  tableRows: 10_000,
  mediaBytes: 25 * MEGABYTE,
  stepsPerPart: 30,
  writesPerRequest: 200,
  recordsInBriefReply: 250,
  textLength: 200,
  partNumberLength: 40,
  partQuantity: 999,
  stockQuantity: 1_000_000,
  pollSeconds: 15,
} as const;

export const inMegabytes = (bytes: number): string => `${bytes / MEGABYTE} MB`;
