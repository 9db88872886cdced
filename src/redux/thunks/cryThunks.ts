import {nanoid} from '@reduxjs/toolkit';
import {analyzeClip} from '../../domain/cry/analysis/analyzeClip';
import {
  CLIP_DURATION_SECONDS,
  createCryEntry,
  type CryCheckResult,
} from '../../domain/cry/cryCheck';
import {rankReasons} from '../../domain/cry/ranking/rankReasons';
import type {CryFeatures, CryReason} from '../../domain/cry/types';
import {selectCareSnapshot} from '../selectors/crySelectors';
import {cryFeedbackSaved} from '../slices/cryFeedbackSlice';
import {
  cryCheckSucceeded,
  cryResultUpdated,
  cryStatusChanged,
  recordingProgressed,
} from '../slices/crySlice';
import type {AppThunk, RootState} from '../types';
import {resumeSuspendedPlayback, suspendPlayback} from './playbackThunks';
import {saveChange} from './storageThunks';

// The analysis blocks the JavaScript thread, so "Analysing…" is rendered first.
const RENDER_DELAY_MS = 50;
// A screen reader says "Listening" in this time, before the microphone can record its voice.
const ANNOUNCEMENT_DELAY_MS = 1500;

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Returns the bytes of a new clip. Its file is deleted on success and on failure. */
function recordWavBytes(signal: AbortSignal): AppThunk<Promise<Uint8Array>> {
  return async (dispatch, _getState, {device, files, recorder}) => {
    const path = await files.createTemporaryPath('clip.wav');
    device.playHaptic();
    dispatch(suspendPlayback());
    try {
      await recorder.recordClip({
        path,
        durationSeconds: CLIP_DURATION_SECONDS,
        signal,
        onProgress: progress => dispatch(recordingProgressed(progress)),
      });
      return await files.readBytes(path);
    } finally {
      await Promise.all([files.deleteFile(path), dispatch(resumeSuspendedPlayback())]);
      device.playHaptic();
    }
  };
}

function createResult(state: RootState, features: CryFeatures): CryCheckResult {
  const now = new Date();
  const snapshot = selectCareSnapshot(state);
  const ranking = rankReasons({...snapshot, features, feedback: state.cryFeedback, now});
  return {id: nanoid(), babyId: snapshot.baby.id, checkedAt: now.toISOString(), features, ranking};
}

/** Resolves to true when the check produced a result. Any other outcome is in `cry.status`. */
export function runCryAnalysis(controller: AbortController): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {device, permissions}) => {
    let removeStatusListener: (() => void) | undefined;
    dispatch(cryStatusChanged('starting'));
    try {
      if (!(await permissions.requestMicrophone())) {
        dispatch(cryStatusChanged('microphoneDenied'));
        return false;
      }
      // Subscribed after the permission prompt, which also takes the app out of the foreground.
      removeStatusListener = device.onAppStatusChange(status => {
        if (status !== 'active') {
          controller.abort();
        }
      });
      dispatch(cryStatusChanged('recording'));
      if (await device.isScreenReaderEnabled()) {
        await waitForTimeout(ANNOUNCEMENT_DELAY_MS);
      }
      const wavBytes = await dispatch(recordWavBytes(controller.signal));

      dispatch(cryStatusChanged('analyzing'));
      await waitForTimeout(RENDER_DELAY_MS);
      if (controller.signal.aborted) {
        dispatch(cryStatusChanged('cancelled'));
        return false;
      }
      const {isCryDetected, features} = analyzeClip(wavBytes);
      dispatch(
        isCryDetected
          ? cryCheckSucceeded(createResult(getState(), features))
          : cryStatusChanged('noCry'),
      );
      return isCryDetected;
    } catch {
      dispatch(cryStatusChanged(controller.signal.aborted ? 'cancelled' : 'failed'));
      return false;
    } finally {
      removeStatusListener?.();
    }
  };
}

/** Ranks the same clip again, after the user has added the last feed or wake time. */
export function refreshCryRanking(result: CryCheckResult): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const feedback = state.cryFeedback.filter(({createdAt}) => createdAt < result.checkedAt);
    const ranking = rankReasons({
      ...selectCareSnapshot(state),
      features: result.features,
      feedback,
      now: new Date(),
    });
    dispatch(cryResultUpdated({...result, ranking}));
  };
}

export function logCryResult(result: CryCheckResult): AppThunk {
  return saveChange({added: [createCryEntry(result, new Date())]});
}

export function saveHelpedReason({babyId, checkedAt}: CryCheckResult, reason: CryReason): AppThunk {
  return saveChange({actions: [cryFeedbackSaved({babyId, createdAt: checkedAt, reason})]});
}
