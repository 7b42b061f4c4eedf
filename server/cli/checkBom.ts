import type { Command } from 'commander';

export function addCheckBomCommand(_program: Command): void {}
