import type { FastifyRequest } from 'fastify';
import { inMegabytes } from '@/domain/common/limits';
import { invalid, Refusal, tooLarge } from './refusal';

export interface Upload {
  fileName: string;
  bytes: Buffer;
}

type Uploading = Pick<FastifyRequest, 'isMultipart' | 'file'>;

/** The multipart field `file`, refused as soon as it passes the limit. */
export async function readUpload(
  request: Uploading,
  { uploadBytes }: { uploadBytes: number },
): Promise<Upload> {
  try {
    return await readFirstFile(request, uploadBytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      400,
      'bad_request',
      'That upload was cut short or is not valid multipart. Send it again.',
    );
  }
}

async function readFirstFile(request: Uploading, maxBytes: number): Promise<Upload> {
  const part = request.isMultipart() && (await request.file({ limits: { fileSize: maxBytes, files: 1 } }));
  if (!part) throw invalid('Attach a file, as the multipart field "file".', 'file');

  const bytes = await new Promise<Buffer>((resolve, reject) => {
    const refuse = (): void => reject(tooLarge(`That file is over the limit of ${inMegabytes(maxBytes)}.`));
    if (part.file.truncated) refuse();
    part.file.once('limit', refuse);
    part.toBuffer().then(resolve, reject);
  });
  return { fileName: part.filename, bytes };
}
