import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { callFunction } from '../../api/callables';
import { useAction } from '../useAction';
import { useIsMountedRef } from '../useIsMountedRef';
import { useServices } from '../useServices';

/** Longer than a function's 60 s timeout, so that a retry never overtakes the first attempt. */
const CALL_TIMEOUT_MS = 75 * SECOND_MS;

const INITIAL_PROGRESS = { results: [], remainingItems: [] };

/**
 * Sends items to a callable, one batch at a time, with the screen kept on. getData(batch) returns a
 * call's data, and getResults(batch, response) one result for each item.
 *
 * After a failure, results keeps what was done and resume() sends remainingItems. Unmounting stops
 * the run after its current batch.
 */
export function useBatchRun({ functionName, batchSize, getData, getResults }) {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const isMountedRef = useIsMountedRef();

  async function sendBatch(batch) {
    const response = await callFunction(functionName, getData(batch), {
      timeoutMs: CALL_TIMEOUT_MS,
    });
    setProgress(({ results, remainingItems }) => ({
      results: [...results, ...getResults(batch, response)],
      remainingItems: remainingItems.slice(batch.length),
    }));
  }

  const action = useAction(async (items) => {
    setProgress(({ results }) => ({ results, remainingItems: items }));
    await keepAwake.activate(functionName);
    try {
      for (const batch of chunk(items, batchSize)) {
        if (!isMountedRef.current) break;
        await sendBatch(batch);
      }
    } finally {
      await keepAwake.deactivate(functionName);
    }
  });

  return {
    ...progress,
    itemCount: progress.results.length + progress.remainingItems.length,
    isRunning: action.isRunning,
    errorMessage: action.errorMessage,
    start: action.run,
    resume: () => action.run(progress.remainingItems),
  };
}
