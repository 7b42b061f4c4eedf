import { cadStory } from './cad';
import { mediaStory } from './media';
import { planningStory } from './planning';
import { stockStory } from './stock';
import { teamsStory } from './teams';
import { workStory } from './work';

// Each story is one round of related calls, which leaves the seeded team about the size it was.
// `call(route, params, body, {as, query, until})` makes a call, as the admin unless told.

export const STORIES = [
  { story: teamsStory, rounds: 5 },
  { story: planningStory, rounds: 5 },
  { story: workStory, rounds: 5 },
  { story: mediaStory, rounds: 5 },
  { story: stockStory, rounds: 5 },
  { story: cadStory, rounds: 3 },
];

/** The `call` that stories are given. `around(route, send)` may time, repeat or check each one. */
export const storyCaller =
  (admin, around) =>
  (name, params, body?, { as = admin, query = '', until }: any = {}) => {
    const [method, pattern] = name.split(' ');
    const values = params.map((param) => param?.id ?? param);
    const path = pattern.replace(/:\w+/g, () => values.shift()).replace('*', '') + query;
    return around(name, async () => {
      const reply = await as[method.toLowerCase()](path, body);
      await until?.(reply);
      return reply;
    });
  };

/** A story's name for a call, without its remark. */
export const routeOf = (name) => name.split(' (')[0];
