import { Command } from 'commander';
import { addServeCommand } from './serve';

const program = new Command('robot-parts').description(
  'Bill of materials, manufacturing tracker and inventory for FIRST Robotics Competition teams',
);
addServeCommand(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
