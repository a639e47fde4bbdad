import type { Draft } from '@/game/entry/draft';
import { nextDraft, openDraft, type Opening } from '@/game/entry/open';
import { QUEUE_FULL } from '@/game/entry/outcome';
import { applyPick, type EntryPick } from '@/game/entry/pick';
import { LIMITS } from '@/game/input';
import type { Game } from '@/game/types';
import { commit, onLiveGame } from '@/store/game-actions';
import { showSheet } from '@/store/live-slice';
import { latestPlan } from '@/store/selectors';
import type { Thunk } from '@/store/store';

const showDraft =
  (draft: Draft | null): Thunk =>
  (dispatch) =>
    void dispatch(showSheet(draft && { kind: 'entry', draft }));

/** Runs a job on the open draft. Confirm closes it, so a second tap finds nothing to do. */
const onDraft = (job: (game: Game, draft: Draft, now: number) => Thunk | null): Thunk =>
  onLiveGame((game, now) => (dispatch, getState) => {
    const { sheet } = getState().live;
    const next = sheet?.kind === 'entry' && job(game, sheet.draft, now);
    if (next) dispatch(next);
  });

export const openEntry = (opening: Opening): Thunk =>
  onLiveGame((game, now) => (dispatch, _, { notify }) => {
    if (opening.from === 'queue' && game.queue.length >= LIMITS.queue) notify({ title: QUEUE_FULL });
    else dispatch(showDraft(openDraft(game, opening, now)));
  });

export const pickEntry = (pick: EntryPick): Thunk =>
  onDraft((game, draft, now) => showDraft(applyPick(game, draft, pick, now)));

export const cancelEntry = (): Thunk =>
  onDraft((_, draft) => (dispatch) => void dispatch(showSheet(draft.queued ? { kind: 'queue' } : null)));

/** Records what the sheet shows, if it is possible. With `another`, the next change starts at the same time. */
export const confirmEntry = (another = false): Thunk =>
  onDraft((game, draft) => (dispatch) => {
    const { outcome } = latestPlan(game, draft);
    if (outcome.status !== 'ready') return;
    const words = draft.editId === null ? outcome.words : `Change to ${outcome.words}`;
    dispatch(commit(outcome.game, draft.queued ? null : words));
    dispatch(another ? showDraft(nextDraft(draft, outcome.text)) : cancelEntry());
  });
