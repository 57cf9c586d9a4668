import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { silentMp3 } from '../../testing/audio';
import { uploadForm } from '../../testing/caller';
import { createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

test('an upload that is cancelled after its last byte has arrived leaves nothing', async () => {
  const owner = await createPractice(server);
  const { io, media } = server.platform;
  const cancel = new AbortController();
  const closed = once(io.httpServer, 'request').then(([, response]) => once(response, 'close'));
  const put = media.put.bind(media);
  vi.spyOn(media, 'put').mockImplementationOnce(async (key, file) => {
    cancel.abort();
    await closed;
    return put(key, file);
  });
  const remove = vi.spyOn(media, 'remove');

  const uploading = fetch(`${server.url}/recordings`, {
    method: 'POST',
    headers: { authorization: `Bearer ${owner.token}` },
    body: uploadForm({ title: 'Quiet shore' }, silentMp3(2), 'shore.mp3'),
    signal: cancel.signal,
  });
  await expect(uploading).rejects.toThrow('aborted');
  await expect.poll(() => remove).toHaveBeenCalledOnce();
  expect((await owner.get('/library')).items).toEqual([]);
});
