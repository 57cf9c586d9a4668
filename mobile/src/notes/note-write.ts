import type { VersionedText } from '@hypno/contract/edits';
import { SECOND } from '@hypno/contract/time';
import { api, dataOf } from '@/api/client';
import { defineWrite } from '@/api/pending-writes';
import { queryClient } from '@/api/query-client';

export type NoteWrite = VersionedText & { bookingId: string };

export const noteWrite = defineWrite<NoteWrite>(
  'note',
  async ({ bookingId, ...edit }, { client, inOpenPractice }) => {
    const params = { path: { id: bookingId } };
    const note = await dataOf(client.PUT('/bookings/{id}/note', { params, body: edit }));
    if (inOpenPractice) {
      const { queryKey } = api.queryOptions('get', '/bookings/{id}/note', { params });
      // A read that set out before this save would bring the older text back.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, note);
    }
    // Every keystroke is stored on the device, but the server need only hear of them once a second.
    await new Promise((resolve) => setTimeout(resolve, SECOND));
  },
);
