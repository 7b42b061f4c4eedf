import { RELEASE } from '@/domain/common/release';
import { formatCursor, parseCursor } from './cursor';

const position = { version: 12, tag: 'a-B_9xyz' };

test('a cursor holds only for the role and release that it was made for', () => {
  const cursor = formatCursor(position, 'member');
  expect(parseCursor(cursor, 'member')).toEqual(position);
  expect(parseCursor(cursor, 'mentor')).toBeNull();
  expect(parseCursor(cursor.replace(RELEASE, '0.0.1'), 'member')).toBeNull();
});
