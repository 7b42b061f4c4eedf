import { PNG } from '@/server/features/cad/testing/standIn';
import { fileForm } from '@/server/testing/people';

export async function mediaStory({ call, parts, round }) {
  const pictured = await call(
    'POST /parts/:id/media/:kind',
    [parts[round], 'thumbnail'],
    fileForm('part.png', PNG),
  );
  await call('GET /media/:id', [pictured.thumbnailKey]);
  await call('DELETE /parts/:id/media/:kind', [parts[round], 'thumbnail']);
}
