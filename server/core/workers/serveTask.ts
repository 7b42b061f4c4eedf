import { Refusal } from '../http/refusal';

/** An error loses its class and fields between threads, so a refusal crosses as plain data. */
export type Answer<Output> = { output: Output } | { refusal: Omit<Refusal, 'stack'> };

export type ServedTask<Input, Output> = (input: Input) => Promise<Answer<Output>>;

/**
 * The default export of a `*.worker.ts` file. Input and output are copied between threads,
 * so they hold no functions or classes, and a `Buffer` arrives as a `Uint8Array`.
 */
export function serveTask<Input, Output>(
  work: (input: Input) => Output | Promise<Output>,
): ServedTask<Input, Output> {
  return async (input) => {
    try {
      return { output: await work(input) };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
      throw error;
    }
  };
}
