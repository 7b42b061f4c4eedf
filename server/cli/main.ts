import { Command } from 'commander';
import { RELEASE } from '@/domain/common/release';
import { description } from '../../package.json';
import { addBackupCommand } from './backup';
import { addCheckBomCommand } from './checkBom';
import { addDemoCommand } from './demo';
import { addRestoreCommand } from './restore';
import { addServeCommand } from './serve';
import { addSignInLinkCommand } from './signInLink';

const program = new Command('robot-parts').description(description).version(RELEASE);
addServeCommand(program);
addDemoCommand(program);
addCheckBomCommand(program);
addSignInLinkCommand(program);
addBackupCommand(program);
addRestoreCommand(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
