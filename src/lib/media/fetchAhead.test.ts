import { ApiProblem, unreachable } from '../api/problem';
import { MediaCache } from '../mediaCache';
import { deviceTiming } from '../timing';
import { FetchAhead } from './fetchAhead';
import { planMedia } from './plan';
import { MediaShelf } from './shelf';
import { fakeDevice } from './testing/fakeDevice';

const part = (id, fields = {}) => ({
  ...{ id, robotId: 'now', status: 'not_started', priority: 3, classification: 'custom', steps: [] },
  ...{ thumbnailKey: `${id}.thumb`, drawingKey: `${id}.pdf`, cadFileKey: `${id}.step` },
  ...{ drawingPageKeys: [`${id}.page`], drawingUrl: null, ...fields },
});
const mine = (id, fields = {}) => part(id, { fabricatorId: 'me', ...fields });
const planFor = (...parts) =>
  planMedia({
    viewer: { userId: 'me' },
    robots: new Map([
      ['now', { active: true }],
      ['past', { active: false }],
    ]),
    parts: new Map(parts.map((one) => [one.id, one])),
  });

describe('the plan', () => {
  test('my unfinished parts’ pages, then their files, then every active part’s pictures', () => {
    const { wanted, inUse } = planFor(
      mine('done', { status: 'done' }),
      part('tia'),
      mine('old', { robotId: 'past' }),
      mine('my'),
    );
    expect(wanted).toEqual([
      'my.page',
      'my.pdf',
      'my.step',
      'my.thumb',
      'tia.thumb',
      'tia.page',
      'done.thumb',
      'done.page',
    ]);
    expect(inUse.has('old.pdf')).toBe(true);
  });

  test('cloud CAD is asked for linked drawings, and for a model only by whoever makes the part', () => {
    const linked = { drawingKey: null, drawingPageKeys: [], drawingUrl: 'link' };
    const modelled = { cadFileKey: null, inCloudCad: true };
    const { fromCloud } = planFor(
      part('tia', { ...linked, ...modelled }),
      part('designed', { ...modelled, designerId: 'me' }),
      mine('bought', { ...modelled, classification: 'cots' }),
      mine('old', { ...linked, ...modelled, robotId: 'past' }),
      mine('my', { ...linked, ...modelled }),
    );
    expect(fromCloud.map(({ partId, kind }) => `${partId} ${kind}`)).toEqual([
      'my drawing',
      'tia drawing',
      'my cadFile',
    ]);
  });
});

describe('fetching', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** `answer` may throw or hang; otherwise the file arrives. */
  async function follow(plan, answer) {
    const { disk, files } = fakeDevice();
    const asked = [];
    async function api(_call, { params: { id } }) {
      asked.push(id);
      await answer(id, asked.filter((other) => other === id).length);
      return { byteLength: 1 };
    }
    const cache = new MediaCache(new MediaShelf(disk), api, '', new AbortController().signal);
    const fetchAhead = new FetchAhead(cache, { api, logFault() {}, ...deviceTiming }, true);
    await fetchAhead.follow(plan);
    return { fetchAhead, asked, held: () => [...files.keys()].sort() };
  }

  test('a failed fetch is tried again, ever less often, and holds up none behind it', async () => {
    const { held, asked } = await follow(planFor(part('a'), part('b')), (id, tries) => {
      if (id === 'a.thumb' || (id === 'a.page' && tries === 1)) throw unreachable();
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(held()).toEqual(['a.page', 'b.page', 'b.thumb']);
    expect(asked.filter((id) => id === 'a.thumb')).toHaveLength(5);
  });

  test('a large file that is still arriving holds up no picture', async () => {
    const { held } = await follow(
      planFor(mine('my'), part('tia')),
      (id) => id === 'my.pdf' && new Promise(() => {}),
    );
    await jest.advanceTimersByTimeAsync(0);
    expect(held()).toEqual(['my.page', 'my.thumb', 'tia.page', 'tia.thumb']);
  });

  test('cloud CAD’s refusal isn’t argued with, and stopping ends the retries', async () => {
    const linked = part('a', { drawingKey: null, drawingPageKeys: [], drawingUrl: 'link' });
    const { fetchAhead, asked } = await follow(planFor(linked), (id) => {
      throw id === 'a' ? new ApiProblem('refused', 'No key is saved.') : unreachable();
    });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(asked.filter((id) => id === 'a')).toHaveLength(1);
    fetchAhead.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});
