import { explainUnsaved, StorageFailure } from '../sync/storageFailure';
import { ApiProblem } from './api/problem';
import { describeFault } from './faults';

const TOKEN = 'q3Zx-9aB_kLmN0pQrStUvWxYz1234567890abcdefgh';

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

test('a bug is logged with where it happened', () => {
  // Jest's errors from the engine are of another realm, so this one is made by hand.
  const bug = new TypeError("Cannot read properties of undefined (reading 'steps')");
  expect(describeFault(bug)).toMatch(/^Bug · TypeError · Cannot read .*'steps'\) · faults\.test\.ts:\d+:\d+/);
});

test.each([
  new Error(`Sam Student's token ${TOKEN}`),
  new TypeError(`Failed at https://parts.example.org/app?token=${TOKEN} for sam@example.org`),
  new ApiProblem('refused', 'Cut was already done by Sam Student.', 'conflict'),
  new StorageFailure(new Error(`Can't write /Users/Sam Student/${TOKEN}`)),
  thrownBy(() => JSON.parse('Sam Student')),
  'Sam Student',
])('the log keeps no name, token or address of %p', (error) => {
  expect(describeFault(error)).not.toMatch(/sam|example\.org|q3Zx/i);
});

test.each([
  [new StorageFailure({ name: 'QuotaExceededError', message: '' }), 'storage is full'],
  [new StorageFailure(new Error('database or disk is full')), 'storage is full'],
  [new StorageFailure(new Error('Connection to Indexed Database server lost')), 'storage isn’t answering'],
  [new TypeError('x is not a function'), 'the app ran into a problem'],
])('%p is explained as “%s”', (error, words) => {
  expect(explainUnsaved(error)).toContain(words);
});
