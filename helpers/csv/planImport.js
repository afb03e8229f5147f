import { delay, groupBy } from 'es-toolkit';
import { createRowConverter } from './convertRows';
import { IMPORT_KINDS } from './importKinds';

const ROWS_PER_SLICE = 500;

function describeError({ userMessage, firstRowIndex }, table) {
  if (firstRowIndex === undefined) return userMessage;
  return `${userMessage} See line ${table.rows[firstRowIndex].lineNumber}.`;
}

/**
 * Predicts an import with the server's own rules. fleet is {sites, groups, assets}. It yields to
 * the UI between slices of rows, and calls onProgress with the number planned so far.
 *
 * Resolves to an entry for each row of table: {row, outcome: 'refused', reason}, or the domain's
 * plan with row and input, the values to send. outcome is then created, updated or unchanged.
 */
export async function planImport({ kind, table, fleet, onProgress, ...options }) {
  const { fields, createRowPlanner, applyAnswers } = IMPORT_KINDS[kind];
  const convertRow = createRowConverter({ fields, table, ...options });
  const planRow = createRowPlanner(fleet);

  const entries = [];
  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex > 0 && rowIndex % ROWS_PER_SLICE === 0) {
      onProgress?.(rowIndex);
      await delay(0);
    }
    const conversion = convertRow(row);
    // A refused row is planned too, so that a later repeat of its code is still a repeat.
    const plan = planRow(conversion.values, rowIndex);
    const reason = conversion.reason ?? (plan.error && describeError(plan.error, table));
    entries.push(
      reason ? { row, outcome: 'refused', reason } : { ...plan, row, input: conversion.values },
    );
  }
  return entries.map((entry) => applyAnswers(entry, { kind, ...options }));
}

/** Returns entries as {created, updated, unchanged, refused}, each in line order. */
export function groupEntriesByOutcome(entries) {
  const sortedEntries = [...entries].sort(
    (left, right) => left.row.lineNumber - right.row.lineNumber,
  );
  const groups = groupBy(sortedEntries, (entry) => entry.outcome);
  return { created: [], updated: [], unchanged: [], refused: [], ...groups };
}

/** Returns the sent entries with the outcomes that the server reported in result. */
export function applyImportResult(entries, { outcomes, errors }) {
  const reasons = new Map(errors.map(({ rowIndex, userMessage }) => [rowIndex, userMessage]));
  return entries.map((entry, index) => ({
    ...entry,
    outcome: outcomes[index],
    reason: reasons.get(index),
  }));
}
