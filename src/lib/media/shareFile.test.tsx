import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { mediaDisk } from './disk';
import { shareFile } from './shareFile';

function lastShared() {
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  return { file: new File(uri), name: uri.split('/').at(-1), mimeType };
}

test('text goes to the share sheet as a file, under a name that can’t leave its folder', async () => {
  await shareFile('../2026 robot.csv', 'an older and longer export', 'text/csv');
  await shareFile('../2026 robot.csv', 'Name,Qty', 'text/csv');
  const { file, name, mimeType } = lastShared();
  expect([name, mimeType, await file.text()]).toEqual(['..-2026-robot.csv', 'text/csv', 'Name,Qty']);
});

test('a kept file is shared as a copy, which goes when the file does', async () => {
  await mediaDisk.save('team/key', new TextEncoder().encode('0\nSECTION').buffer);
  expect(await mediaDisk.sizeOf('team/key')).toBe(9);
  await mediaDisk.share('team/key', '26-INT-001.dxf', 'image/vnd.dxf');
  const { file, name, mimeType } = lastShared();
  expect([name, mimeType, await file.text()]).toEqual(['26-INT-001.dxf', 'image/vnd.dxf', '0\nSECTION']);

  await mediaDisk.remove(['team/key']);
  expect([file.exists, await mediaDisk.uri('team/key')]).toEqual([false, null]);
});
