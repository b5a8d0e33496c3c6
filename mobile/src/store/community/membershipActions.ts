import { v4 as newId } from 'uuid';
import type { CommunityIds } from '@shiftworth/api';
import type { CloudSession } from '../../services/cloud';
import type { RecordStore } from '../core/recordStore';
import { communitySlot, type Membership } from './communitySlot';

export async function optIn(
  store: RecordStore,
  session: CloudSession,
): Promise<void> {
  const earlier = await store.read(communitySlot);
  if (earlier) {
    // Once its ids are replaced, nobody could remove them.
    await removeRecords(store, session, earlier.ids);
  }
  await store.change(draft =>
    draft.write(communitySlot, {
      ids: { hoursId: newId(), payId: newId() },
      consentOf: session.userId,
      sentWeek: null,
    }),
  );
}

/** Needs no connection. `syncCommunity` removes the records when it can. */
export function optOut(store: RecordStore): Promise<void> {
  return store.change(draft =>
    draft.update(
      communitySlot,
      membership => membership && { ...membership, consentOf: null },
    ),
  );
}

export async function removeRecords(
  store: RecordStore,
  { api }: CloudSession,
  ids: CommunityIds,
): Promise<void> {
  await api('leaveCommunity', ids);
  await reviseMembership(store, ids, () => null);
}

/** Does nothing if the membership was replaced while the server was answering. */
export function reviseMembership(
  store: RecordStore,
  { hoursId }: CommunityIds,
  revise: (membership: Membership) => Membership | null,
): Promise<void> {
  return store.change(draft =>
    draft.update(communitySlot, current =>
      current?.ids.hoursId === hoursId ? revise(current) : current,
    ),
  );
}
