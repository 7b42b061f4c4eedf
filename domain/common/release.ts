import manifest from '../../package.json';
import { naturalOrder } from './collections';

export const RELEASE: string = manifest.version;

/** Negative when `a` is the older release. */
export const compareReleases = (a: string, b: string): number => naturalOrder.compare(a, b);
