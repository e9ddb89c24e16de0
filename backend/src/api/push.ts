import type { Context } from '../core/context';
import type { Api } from '../core/router';

export function pushRouter(_api: Api, _context: Context): void {}
