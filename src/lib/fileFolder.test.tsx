import { Directory, Paths } from 'expo-file-system';
import { FileFolder } from './fileFolder';

test('after a kill, a finished save takes effect and a half-written one leaves nothing', async () => {
  const before = new FileFolder('killed');
  await before.set('user/finished', 'old');
  await before.set('user/halfway', 'old');
  before.file('user/finished', '.ready').write('new');
  before.file('user/finished').delete();
  before.file('user/halfway', '.draft').write('ne');

  const after = new FileFolder('killed');
  expect([await after.get('user/finished'), await after.get('user/halfway')]).toEqual(['new', 'old']);
  await after.remove(await after.keys('user/'));
  expect(new Directory(Paths.document, 'killed').list()).toEqual([]);
});
