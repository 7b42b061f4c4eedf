import type { FastifyRequest } from 'fastify';
import { toDataURL } from 'qrcode';
import type { ScannableLink } from '@/domain/teams/teams';
import type { Context } from '@/server/core/context';

type Asking = Pick<FastifyRequest, 'protocol' | 'host'> & { query: { origin?: string } };

/** Where a link that goes back only to its asker should point. One that is mailed never trusts a request. */
export const originFor = ({ settings }: Context, { query, protocol, host }: Asking): string =>
  settings.publicUrl ?? query.origin ?? `${protocol}://${host}`;

export const scannable = async (url: string): Promise<ScannableLink> => ({
  url,
  qrCode: await toDataURL(url, { scale: 12 }),
});
