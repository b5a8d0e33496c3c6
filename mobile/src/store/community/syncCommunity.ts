import { localDateOf } from '@shiftworth/pay';
import { lastFinishedWeek } from '@shiftworth/reports';
import type { CloudSession } from '../../services/cloud';
import type { RecordStore } from '../core/recordStore';
import { communitySlot, type Membership } from './communitySlot';
import { removeRecords, reviseMembership } from './membershipActions';
import { readWeeklyFigures } from './readWeeklyFigures';

/** Does what the server is owed: a removal after opting out, or else last week's figures. */
export async function syncCommunity(
  store: RecordStore,
  session: CloudSession,
  isPremium: boolean,
): Promise<void> {
  const membership = await store.read(communitySlot);
  if (membership?.consentOf === null) {
    await removeRecords(store, session, membership.ids);
  } else if (membership?.consentOf === session.userId && isPremium) {
    await sendLastWeek(store, session, membership);
  }
}

async function sendLastWeek(
  store: RecordStore,
  { api, userId }: CloudSession,
  { ids, sentWeek }: Membership,
) {
  const { clock } = store;
  const week = lastFinishedWeek(localDateOf(clock.now(), clock.zone()));
  if (sentWeek === week.from) {
    return;
  }
  const figures = await readWeeklyFigures(store, week);
  const stillConsents = (await store.read(communitySlot))?.consentOf === userId;
  if (typeof figures === 'object' && stillConsents) {
    await api('uploadWeekly', { ...figures, ...ids });
    await reviseMembership(store, ids, membership => ({
      ...membership,
      sentWeek: week.from,
    }));
  }
}
