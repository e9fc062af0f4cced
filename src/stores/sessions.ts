import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import * as v from 'valibot';
import { create } from 'zustand';
import { MAX_TITLE_LENGTH } from '../constants/limits';
import { formatDay } from '../locales/format';
import { clampOffset } from '../playback/timeline';
import {
  eraseSession,
  insertSession,
  readSessions,
  writeSession,
  writeSessionVideo,
} from '../services/database/sessions';
import { handOverOnClose } from '../services/instance';
import { library } from '../services/library';
import { reportSaveFailure } from '../services/notify';
import type { PickedVideo, VideoInfo } from '../types/media';
import { playerState, type Pane, type PlayerState, type Session } from '../types/session';

export type SessionPatch = Partial<PlayerState & Pick<Session, 'title' | 'lastOpenedAt'>>;

/** Every session, by id. */
export const useSessions = create<Record<string, Session | undefined>>(() => ({}));

const unsaved = new Set<string>();
let saving: Promise<void> = Promise.resolve();

const allSessions = () => Object.values(useSessions.getState()).filter(session => !!session);

/** Writes run in order, each on the state as it is by then, so a burst of changes is one write. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const written = saving.then(write);
  saving = written.catch(() => undefined);
  return written;
}

/** A session stays in `unsaved` when its write fails, and goes with the next change. */
async function saveChanges(): Promise<void> {
  for (const id of [...unsaved]) {
    const session = useSessions.getState()[id];
    if (session) await writeSession(session);
    if (useSessions.getState()[id] === session) unsaved.delete(id);
  }
}

/** A copy that cannot be dropped now is tried again at the next launch. */
function dropUnusedCopies(): Promise<void> {
  const inUse = allSessions().flatMap(({ videoA, videoB }) => [videoA, videoB ?? videoA]);
  return library.dropUnused(inUse.map(video => video.assetId)).catch(() => undefined);
}

const handedOver = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.array(v.object({ id: v.string(), title: v.string(), ...playerState.entries })),
  ),
  [],
);

export async function loadSessions(): Promise<void> {
  const sessions = await readSessions();
  useSessions.setState(Object.fromEntries(sessions.map(session => [session.id, session])), true);
  const left = handOverOnClose(() => allSessions().filter(({ id }) => unsaved.has(id)));
  for (const { id, ...changes } of v.parse(handedOver, left)) updateSession(id, changes);
  void dropUnusedCopies();
}

/** A Learn session has no `b`. */
export async function createSession(a: PickedVideo, b: PickedVideo | null): Promise<Session> {
  const now = Date.now();
  const title = a.name?.trim() || t('home.untitled', { day: formatDay(now) });
  const session: Session = {
    ...v.getFallbacks(playerState),
    id: randomUUID(),
    kind: b ? 'compare' : 'learn',
    title: [...title].slice(0, MAX_TITLE_LENGTH).join(''),
    videoA: a.ref,
    videoB: b?.ref ?? null,
    createdAt: now,
    lastOpenedAt: now,
  };
  await insertSession(session, b ? [a, b] : [a]);
  useSessions.setState({ [session.id]: session });
  return session;
}

function withOffsetInRange(session: Session): Session {
  const { offsetMs, videoA, videoB } = session;
  if (!videoB) return session;
  return { ...session, offsetMs: clampOffset(offsetMs, videoA.durationMs, videoB.durationMs) };
}

/** Shows at once and is stored behind. A deleted session ignores it. */
export function updateSession(
  id: string,
  patch: SessionPatch | ((session: Session) => SessionPatch),
): void {
  const session = useSessions.getState()[id];
  if (!session) return;
  const change = typeof patch === 'function' ? patch(session) : patch;
  useSessions.setState({ [id]: withOffsetInRange({ ...session, ...change }) });
  unsaved.add(id);
  inTurn(saveChanges).catch(reportSaveFailure);
}

/** Whether two files are, as far as their headers tell, the same footage. */
export function sameFootage(a: VideoInfo, b: VideoInfo): boolean {
  return a.width === b.width && a.height === b.height && Math.abs(a.durationMs - b.durationMs) < 50;
}

/**
 * Puts another video in a pane. A `newTake` starts with no offset, zoom or track; a video that
 * stands in for a missing one keeps the session as it was, but for tracks of other footage.
 */
export function replaceVideo(
  id: string,
  pane: Pane,
  video: PickedVideo,
  reason: 'newTake' | 'missing',
): Promise<void> {
  return inTurn(async () => {
    const session = useSessions.getState()[id];
    const previous = session?.[`video${pane}`];
    if (!session || !previous) return;
    const change: Partial<Session> = {
      [`video${pane}`]: video.ref,
      ...(reason === 'newTake' && { offsetMs: 0, [`framing${pane}`]: null }),
    };
    const keepsTracks = reason === 'missing' && sameFootage(previous, video.ref);
    const changed = (current: Session) => withOffsetInRange({ ...current, ...change });
    await writeSessionVideo(changed(session), video, keepsTracks ? null : pane);
    useSessions.setState(all => ({ [id]: all[id] && changed(all[id]) }));
    await dropUnusedCopies();
  });
}

export function deleteSession(id: string): Promise<void> {
  return inTurn(async () => {
    await eraseSession(id);
    useSessions.setState(({ [id]: _deleted, ...rest }) => rest, true);
    await dropUnusedCopies();
  });
}
