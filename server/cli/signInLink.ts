import type { Command } from 'commander';

export function addSignInLinkCommand(_program: Command): void {}
