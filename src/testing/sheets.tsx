import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { toRobot } from '../hooks/cad/useBomUpload';
import { useCountedStock } from '../hooks/inventory/useStock';
import OrderingScreen from '../screens/admin/OrderingScreen';
import { useSession } from '../stores/session';
import { currentView, useTeam } from '../stores/team';

const ROOT = join(__dirname, '../..');
const nothing = () => {};

function pickedBom() {
  const file = new File(Paths.cache, 'bom.csv');
  file.write('Name,Quantity\nPivot plate,2\n');
  const form = new FormData();
  form.append('file', { uri: file.uri, name: file.name, type: 'text/csv' } as any);
  return { name: file.name, size: file.size, toForm: () => form };
}

/** Whatever a sheet might ask for, from the open sample team. Add to it for one that needs more. */
export function sampleProps() {
  const view = currentView();
  const { user } = useSession.getState();
  const { team } = useTeam.getState();
  const [robot] = view.robots.values();
  const [machine] = view.machines.values();
  const [link] = view.cadLinks.values();
  const parts = [...view.parts.values()];
  const part = parts.find(({ drawingKey, quantity }) => drawingKey && quantity > 1);
  const item = [...view.inventoryItems.values()].find(({ onHand }) => onHand > 0);
  const [bin] = [...view.bins.values()].map((each) => ({ ...each, name: each.label }));
  const member = {
    ...[...view.members.values()].find(({ role }) => role === 'member'),
    email: 'sam@example.org',
  };
  return {
    ...{
      user,
      team,
      robot,
      machine,
      link,
      part,
      item,
      bin,
      member,
      step: part.steps[0],
      newer: part,
      from: bin,
    },
    ...{ robotId: robot.id, partId: part.id, partIds: [part.id], seen: view.parts, itemId: item.id },
    ...{ subsystems: [...view.subsystems.values()], soleTeams: [team], requests: [] },
    ...{ destination: toRobot(robot.id), file: pickedBom(), direction: 'Add' },
    ...{
      title: 'Title',
      submitLabel: 'Save',
      submission: { submit: nothing },
      noun: 'robot',
      name: 'Kestrel',
    },
    onClose: nothing,
  };
}

/** The components that show a sheet only once something is pressed, or that need props of their own. */
const OPENING = {
  ConfirmHost: {
    Component: () => (
      <Button label="Ask" onPress={() => confirm({ title: 'Sure?', message: '', action: 'Yes' })} />
    ),
    presses: ['Ask'],
  },
  Select: { props: { label: 'Size', options: [{ value: 1, label: 'Small' }], value: 1 }, presses: ['Small'] },
  RangeSelect: { props: { value: 7 }, presses: ['Last 7 days', 'Choose dates…'] },
  ServerAddressRow: { presses: ['Server address'] },
  SyncStatus: { presses: ['See which'] },
  DrawingLinkRow: { presses: [/^(Add|Link|Change)$/] },
  NoteSheet: { props: { kind: 'problem' } },
  RemakeButton: { props: { label: 'Remake' }, presses: ['Remake'] },
  SendBackButton: { presses: ['Undo'] },
  AskToUndoButton: { presses: ['Ask a mentor'] },
  HandAddedActions: { presses: ['Move to another subsystem'] },
  OrderSheet: { Component: OrderingScreen, presses: ['Show list'] },
  ConflictSheet: {
    props: { conflicts: [{ partId: 'part', field: 'material', theirs: 'Steel', yours: 'Brass' }] },
  },
  MemberLinkSheet: { props: { link: { url: 'https://parts.example.org/app/', qrCode: '' } } },
};

const sheetFiles = ['components', 'src']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(ROOT, folder, file)),
  )
  .filter((file) => /(?<!\.test)\.tsx$/.test(file) && /<(Form)?Sheet\b/.test(readFileSync(file, 'utf8')));

/** Every component exported by a file that has a sheet in it, so that a new one is tested with no more said. */
export const SHEETS = sheetFiles
  .flatMap((file) => Object.entries(jest.requireActual<object>(file)))
  .filter(([name]) => /^[A-Z][a-z]/.test(name))
  .map(([name, exported]) => {
    const { Component = exported, props = {}, presses = [] } = OPENING[name] ?? {};
    function Opener() {
      const [sample] = useState(sampleProps);
      const item = useCountedStock().items.find(({ id }) => id === sample.itemId);
      return <Component {...sample} item={item} {...props} />;
    }
    return { name, Opener, presses };
  });
