import { nextSetUpTask } from './setUp';

const part = (steps, fields = {}): any => ({ classification: 'custom', steps, ...fields });
const todo = { status: 'todo', made: 0 };
const bought = part([todo], { classification: 'cots' });

test.each([
  ['machines', [part([])], 0, 1],
  ['steps', [part([]), bought, part([todo], { removedFromCad: true })], 1, 1],
  ['teammates', [part([]), part([todo])], 1, 1],
  ['assignments', [part([todo])], 1, 2],
  [null, [part([todo], { fabricatorId: 'sam' })], 1, 2],
  [null, [part([{ status: 'done' }])], 0, 1],
  [null, [bought], 0, 1],
])('case %#: the next thing to do is %s', (task, parts, machines, people) => {
  expect(nextSetUpTask(parts, { machines, people })).toBe(task);
});
