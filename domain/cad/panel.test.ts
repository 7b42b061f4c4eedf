import { robotLinkedTo } from './panel';

const links = [
  { robotId: 'uploaded', documentId: null, elementId: null },
  { robotId: 'alpha', documentId: 'doc', elementId: 'first' },
  { robotId: 'beta', documentId: 'doc', elementId: 'second' },
];

test.each([
  ['doc', 'second', 'beta'],
  ['doc', 'a part studio', 'alpha'],
  ['another', 'second', undefined],
  [null, null, undefined],
])('document %s, tab %s opens %s', (documentId, elementId, robotId) => {
  expect(robotLinkedTo({ documentId, elementId }, links)).toBe(robotId);
});
