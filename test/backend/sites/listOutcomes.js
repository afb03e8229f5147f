/** Returns the sorted outcomes of concurrent calls: "ok" or the error's code. */
export async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(({ reason }) => reason?.code ?? 'ok').sort();
}
