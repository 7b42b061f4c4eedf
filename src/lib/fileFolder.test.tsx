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

test('a large file is written whole, a slice at a time, and the old one reads until then', async () => {
  const folder = new FileFolder('large');
  const bytes = Uint8Array.from({ length: 100_001 }, (_, index) => index * 7);
  await folder.set('drawing', 'old');
  const saving = folder.set('drawing', bytes);
  expect(await folder.get('drawing')).toBe('old');
  await saving;
  expect(Buffer.from(await folder.file('drawing').bytes()).equals(bytes)).toBe(true);
});

test('wiping a folder also removes a file that was still being written', async () => {
  const folder = new FileFolder('wiped');
  const saving = folder.set('user/drawing', new Uint8Array(100_000));
  await folder.remove(await folder.keys('user/'));
  await saving;
  expect(new Directory(Paths.document, 'wiped').list()).toEqual([]);
});
