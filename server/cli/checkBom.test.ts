import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCli } from '@/server/testing/process';

const folder = mkdtempSync(join(tmpdir(), 'robot-parts-'));
afterAll(() => rmSync(folder, { recursive: true }));

function check(contents, ...flags) {
  const file = join(folder, 'Arm.csv');
  writeFileSync(file, contents);
  return runCli(['check-bom', file, ...flags]);
}
const checkAsJson = async (...args) => JSON.parse((await check(...args, '--json')).stdout);
const failure = (message) => ({ status: 1, stdout: '', stderr: expect.stringMatching(message) });

test('shows what a file would import, and what it would leave out', async () => {
  const file = 'Name,Qty,Material,Process,Owner\nSide plate,2,Steel,Cut,Kim\nTotal,2';
  expect(await checkAsJson(file)).toEqual({
    parts: [
      {
        name: 'Side plate',
        partNumber: 'SIDE-PLATE',
        quantity: 2,
        material: 'Steel',
        classification: 'custom',
        subsystems: ['Arm'],
        steps: ['Cut'],
      },
    ],
    skipped: [expect.objectContaining({ row: 3, odd: false })],
    unusedColumns: ['Owner'],
  });
  expect((await check(file)).stdout).toMatch(
    /Left out: Row 3.*not used: Owner.*1 part, 2 pieces, 1 subsystem/s,
  );
});

test('lists every odd row at once, and leaves them out when told to', async () => {
  const file = 'Name,Qty\nPlate,two\nTube,1\n,3';
  expect(await check(file)).toMatchObject(failure(/Row 2.*Row 4.*--skip-odd-rows/s));
  expect(await checkAsJson(file, '--skip-odd-rows')).toMatchObject({
    parts: [{ name: 'Tube' }],
    skipped: [{ row: 2 }, { row: 4 }],
  });
});

test('takes a choice of columns', async () => {
  const file = 'Pieza;Cantidad\nPlaca;2';
  expect(await check(file)).toMatchObject(failure(/“Pieza”, “Cantidad”.*--column/s));
  expect(await check(file, '--column', 'colour=Pieza')).toMatchObject(failure(/FIELD=HEADING/));
  expect(await checkAsJson(file, '--column', 'name=Pieza', '--column', 'quantity=Cantidad')).toMatchObject({
    parts: [{ name: 'Placa', quantity: 2 }],
  });
});
