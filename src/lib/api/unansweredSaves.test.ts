import { machineCalls } from '@/domain/api/machines';
import { notificationCalls } from '@/domain/api/notifications';
import { ApiProblem, timedOut } from './problem';
import { UnansweredSaves } from './unansweredSaves';

const add = (name) => [machineCalls.add, { params: { id: 'team' }, body: { name, type: 'mill' } }];
const remove = [machineCalls.remove, { params: { id: 'machine' } }];
const markRead = [notificationCalls.markRead, { body: { upTo: 1 } }];
const [LOST, SAVED, REFUSED] = [timedOut(), null, new ApiProblem('refused', 'No.')];

test.each([
  ['a lost reply', true, [[add('Mill'), LOST]]],
  [
    'a lost reply and an unrelated save',
    true,
    [
      [add('Mill'), LOST],
      [markRead, SAVED],
    ],
  ],
  ['a success', false, [[add('Mill'), SAVED]]],
  ['a refusal', false, [[add('Mill'), REFUSED]]],
  [
    'a lost reply and other values',
    false,
    [
      [add('Mill'), LOST],
      [add('Lathe'), LOST],
    ],
  ],
  [
    'a lost reply and a save that may have reversed it',
    false,
    [
      [add('Mill'), LOST],
      [remove, SAVED],
    ],
  ],
])('the same save after %s: same key, %p', async (_, isSame, before: any) => {
  const saves = new UnansweredSaves();
  const keys = [];
  for (const [[call, input], failure] of [...before, [add('Mill'), SAVED]]) {
    const api: any = async (_call, { repeatKey }) => {
      keys.push(repeatKey);
      if (failure) throw failure;
    };
    await saves.send(api, call, input).catch(() => {});
  }
  expect(keys.at(-1) === keys[0]).toBe(isSame);
});
