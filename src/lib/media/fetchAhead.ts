import { cadCalls } from '@/domain/api/cad';
import type { SyncPorts } from '@/src/sync/ports';
import { isProblem } from '../api/problem';
import type { MediaCache } from '../mediaCache';
import { Errands, type Errand } from './errands';
import type { CloudFile, MediaPlan } from './plan';

/** Fetches what a plan wants, in two lanes, so that a large file on a slow link holds up no picture. */
export class FetchAhead {
  private readonly pictures: Errands;
  private readonly files: Errands;
  /** The server's answer stands until someone opens the part. */
  private readonly askedOfCloud = new Set<string>();
  private followed: MediaPlan | null = null;

  constructor(
    private readonly cache: MediaCache,
    private readonly ports: Pick<SyncPorts, 'api' | 'now' | 'schedule' | 'logFault'>,
    private isFetching: boolean,
  ) {
    this.pictures = new Errands(ports);
    this.files = new Errands(ports);
  }

  async follow(plan: MediaPlan): Promise<void> {
    if (this.followed && outline(this.followed) === outline(plan)) return;
    await this.cache.keep(plan.wanted, plan.inUse);
    this.followed = plan;
    if (!this.isFetching) return;

    const files = new Set(plan.files);
    const download = (key: string): Errand => ({ id: key, run: () => this.cache.fetchAhead(key) });
    this.pictures.replace(plan.wanted.filter((key) => !files.has(key)).map(download));
    this.files.replace([...plan.files.map(download), ...plan.fromCloud.map((file) => this.askCloud(file))]);
  }

  stop(): void {
    this.isFetching = false;
    this.pictures.replace([]);
    this.files.replace([]);
  }

  /** The file's key then comes with the team's changes, and with it a new plan. */
  private askCloud({ partId, kind }: CloudFile): Errand {
    const id = `${partId} ${kind}`;
    const run = async (): Promise<boolean> => {
      if (this.askedOfCloud.has(id)) return true;
      await this.ports.api(cadCalls.fetchMedia, { params: { id: partId, kind } }).catch((error: unknown) => {
        if (!isProblem(error, 'refused')) throw error;
      });
      this.askedOfCloud.add(id);
      return true;
    };
    return { id, run };
  }
}

const outline = ({ wanted, files, fromCloud, inUse }: MediaPlan): string =>
  JSON.stringify([wanted, files, fromCloud, [...inUse]]);
