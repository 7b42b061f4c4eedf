import { tooLarge } from '../http/refusal';

/** What a worker that parses an upload may use. A file at the stated limits takes a fraction of each. */
export const FILE_READER_LIMITS = {
  memoryMb: 256,
  deadlineMs: 30_000,
  threads: 2,
  overLimit: (limit: 'memory' | 'time'): Error =>
    tooLarge(
      `That file takes too much ${limit} to read. Copy just its table into a new file, and upload that.`,
    ),
};
