import type { Context } from '../context';
import type { App } from '../http/types';

export function analyticsRoutes(_app: App, _context: Context): void {}
