import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { z } from 'zod';
import { RELEASE } from '@/domain/common/release';
import { SerialTasks } from '../sync/support';
import { isProblem } from './api/problem';
import { describeFault } from './faults';
import { parseJson } from './json';

const KEY = 'faults';
const KEPT_FAULTS = 50;

const logSchema = z.array(z.object({ at: z.string(), text: z.string(), times: z.number() }));
let log: z.infer<typeof logSchema> | undefined;
const tasks = new SerialTasks();

const readLog = async (): Promise<NonNullable<typeof log>> =>
  (log ??= parseJson(logSchema, await AsyncStorage.getItem(KEY).catch(() => null)) ?? []);

/** Notes an error on this device. Having no signal is normal, and isn't noted. */
export function logFault(where: string, error: unknown): void {
  if (isProblem(error, 'unreachable', 'timeout')) return;
  const [at, text] = [new Date().toISOString(), `${where}: ${describeFault(error)}`];
  tasks
    .run(async () => {
      const earlier = await readLog();
      // A fault that is retried for hours takes one line.
      const times = (earlier.find((fault) => fault.text === text)?.times ?? 0) + 1;
      log = [...earlier.filter((fault) => fault.text !== text), { at, text, times }].slice(-KEPT_FAULTS);
      await AsyncStorage.setItem(KEY, JSON.stringify(log));
    })
    // With storage full, the log lasts until the app closes.
    .catch(() => {});
}

/** What someone can send with a report of trouble. */
export async function readDiagnostics(): Promise<string> {
  const faults = (await tasks.run(readLog)).map(
    ({ at, text, times }) => `${at} ${text}${times > 1 ? ` (${times} times)` : ''}`,
  );
  return [`Robot Parts ${RELEASE} on ${Platform.OS}`, ...(faults.length > 0 ? faults : ['No errors.'])].join(
    '\n',
  );
}
