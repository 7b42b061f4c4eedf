import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import { accountCalls } from '@/domain/api/accounts';
import { cadCalls } from '@/domain/api/cad';
import { mediaCalls } from '@/domain/api/media';
import { robotCalls } from '@/domain/api/robots';
import { readChanges } from '@/domain/api/sync';
import { teamCalls } from '@/domain/api/teams';
import { withSampleTeam } from '../testing/onlineApp';
import { reachableServers } from '../testing/phoneNetwork';
import { pickFile } from './pickFile';
import { shareText } from './shareText';

const server = withSampleTeam();
afterEach(() => jest.restoreAllMocks());

/** iOS hands over a copy of the file. Android hands over a document's id, and names only a copy of it. */
function offerInPicker(name, contents) {
  const fileIn = (folder) => {
    const file = new File(folder.uri.replace(/\/?$/, `/${encodeURIComponent(name)}`));
    file.write(contents);
    return file;
  };
  const document = {
    uri: 'content://com.android.providers.downloads.documents/document/msf%3A1000123',
    name: 'msf:1000123',
    size: contents.length,
    copy: jest.fn(async (folder) => void fileIn(folder)),
  };
  const result = Platform.OS === 'ios' ? fileIn(new Directory(Paths.cache)) : document;
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false } as never);
  return document;
}

test.each(['BOM v2', 'Émile’s "arm" (it\'s final)'])(
  'a picked file, %s.csv, names its subsystem',
  async (name) => {
    const { api, team } = await server.sessionOf('dana');
    const robot = await api(robotCalls.add, { params: { id: team.id }, body: { name, season: 2027 } });
    offerInPicker(`${name}.csv`, 'Name,Quantity\nPivot plate,2\n');

    const file = await pickFile(['.csv']);
    expect(file).toMatchObject({ name: `${name}.csv`, size: 28 });
    await api(cadCalls.link, { params: { id: robot.id }, form: file.toForm() });
    const { subsystems } = await api(readChanges, { params: { id: team.id } });
    expect(subsystems.filter(({ robotId }) => robotId === robot.id)).toMatchObject([{ name }]);
  },
);

test('backing out of the picker picks nothing', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true } as never);
  expect(await pickFile(['.csv'])).toBeNull();
});

test('a file goes up and comes down byte for byte, and a refused download says why', async () => {
  const { api, team } = await server.sessionOf('dana');
  const [part] = (await api(readChanges, { params: { id: team.id } })).parts;
  const everyByte = Uint8Array.from({ length: 70_000 }, (_, index) => index);
  const bytes = Buffer.concat([Buffer.from('ISO-10303-21;'), everyByte]);
  offerInPicker('plate.step', new Uint8Array(bytes));

  const form = (await pickFile(['.step'])).toForm();
  const { cadFileKey } = await api(mediaCalls.upload, { params: { id: part.id, kind: 'cadFile' }, form });
  const downloaded = await api(mediaCalls.download, { params: { id: cadFileKey } });
  expect(bytes.equals(new Uint8Array(downloaded))).toBe(true);
  await expect(api(mediaCalls.download, { params: { id: part.id } })).rejects.toMatchObject({
    kind: 'refused',
  });
});

test('a call with no body is taken, and each failure is told apart', async () => {
  const { api } = await server.sessionOf('maya');
  // The sample team's drawings are still being drawn, which would answer the poll.
  const team = await api(teamCalls.create, { body: { name: 'Quiet', number: 1 } });
  const params = { id: team.id };
  const { cursor } = await api(readChanges, { params });
  const leaving = new AbortController();
  const poll = api(readChanges, { params, query: { since: cursor, wait: 15 } }, leaving.signal);
  setTimeout(() => leaving.abort(), 50);
  await expect(poll).rejects.toMatchObject({ kind: 'unreachable' });

  await api(accountCalls.signOut, {});
  await expect(api(accountCalls.read, {})).rejects.toMatchObject({ kind: 'signedOut' });
  reachableServers.clear();
  await expect(api(accountCalls.read, {})).rejects.toMatchObject({ kind: 'unreachable' });
});

test('text goes to the share sheet as it is', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await shareText('4 × WCP-0940', 'to-buy.txt');
  expect(share).toHaveBeenCalledWith({ message: '4 × WCP-0940' });
});
