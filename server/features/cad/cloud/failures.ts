import { counted } from '@/domain/common/wording';
import { Refusal } from '@/server/core/http/refusal';

const HOUR_SECONDS = 3600;

/** A call that cloud CAD didn't answer well. Its message says what to do. */
export class CadFailure extends Refusal {
  constructor(
    message: string,
    /** How long it is pointless for this key to call again. */
    readonly pauseSeconds = 0,
  ) {
    super(502, 'cad_failed', message);
  }
}

/** The fault is in what was asked for, so asking again soon would end the same way. */
export class LastingFailure extends CadFailure {}

export const cutOff = (): CadFailure =>
  new CadFailure('Onshape’s answer was cut off or unreadable. Try again.');

export const interrupted = (): CadFailure =>
  new CadFailure('The server restarted before Onshape had answered. Try again.');

/** For `catch`, where a refusal only means doing without. */
export const ifRefused =
  <Value>(fallback: Value) =>
  (error: unknown): Value => {
    if (error instanceof Refusal) return fallback;
    throw error;
  };

/** By the status alone: the service's error bodies vary. */
export function failureFor({ status, headers }: Response): CadFailure {
  switch (status) {
    case 401:
      return new CadFailure(
        'Onshape refused the API key. Enter it again under CAD Link, and check that it was made on the same Onshape site as the link.',
        HOUR_SECONDS,
      );
    case 402:
      return new CadFailure(
        'This Onshape account has used up its API calls for the year. Export the BOM and upload the file instead, or enter another account’s key.',
        24 * HOUR_SECONDS,
      );
    case 403:
      return new CadFailure(
        'The API key’s account may not read that document. Share it with that account, and allow the key to read documents.',
      );
    case 400:
    case 404:
      return new CadFailure(
        'Onshape can’t find that, or it is another kind of tab. Open the right tab in Onshape and paste its link again.',
      );
    case 429: {
      const minutes = Math.min(Math.max(1, Math.ceil(Number(headers.get('retry-after')) / 60) || 1), 24 * 60);
      return new CadFailure(
        `Onshape is limiting calls. Try again in ${counted(minutes, 'minute')}.`,
        minutes * 60,
      );
    }
    default:
      return new CadFailure(`Onshape is having trouble (error ${status}). Try again in a few minutes.`);
  }
}
