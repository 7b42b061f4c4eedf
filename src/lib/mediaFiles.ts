import { mediaDisk } from './media/disk';
import { MediaShelf } from './media/shelf';

/** Every team's pictures and files on this device. */
export const mediaFiles = new MediaShelf(mediaDisk);
