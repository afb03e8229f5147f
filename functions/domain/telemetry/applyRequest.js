import { partition, pick, sumBy, uniqBy } from 'es-toolkit';
import { backdateCounters } from '../energy/siteEnergy.js';
import { DAY_MS } from '../time.js';
import { applyMessage } from './applyMessage.js';
import { correctMessageTimes, getRemovedDurationMs } from './gatewayClock.js';
import { updateOfflineAlarm } from './monitoringState.js';
import { createRejection, indexAssets, resolvePoints } from './resolvePoints.js';

const MAX_STORED_REJECTION_COUNT = 10;
const REJECTION_RETENTION_MS = DAY_MS;

/** Splits a message into samples, lateSamples (older than storedPoints) and rejections. */
function classifyPoints(message, assetIndex, storedPoints) {
  const resolved = resolvePoints(message, assetIndex);
  const [lateSamples, samples] = partition(
    resolved.samples,
    ({ assetId, point, timeMs }) => timeMs < (storedPoints[assetId]?.[point]?.ts ?? timeMs),
  );
  const lateRejections = lateSamples.map(({ source }) => createRejection(source, 'out_of_order'));
  const rejectedPoints = [...resolved.rejectedPoints, ...lateRejections];
  return { timeMs: message.timeMs, samples, lateSamples, rejectedPoints };
}

/** Keeps the reading times that made lateSamples late, so that a repeat gets the same response. */
function pickNewerPoints(storedPoints, lateSamples) {
  const newerPoints = {};
  for (const { assetId, point } of lateSamples) {
    newerPoints[assetId] ??= {};
    newerPoints[assetId][point] = { ts: storedPoints[assetId][point].ts };
  }
  return newerPoints;
}

/** Returns the latest rejection of each of the latest few points, newest first. */
function updateRejections(storedRejections, rejectedPoints, nowMs) {
  const rejections = [
    ...rejectedPoints.map((rejection) => ({ ...rejection, receivedAt: nowMs })).reverse(),
    ...storedRejections.filter(({ receivedAt }) => receivedAt > nowMs - REJECTION_RETENTION_MS),
  ];
  const getKey = ({ assetSerial, point }) => JSON.stringify([assetSerial, point]);
  return uniqBy(rejections, getKey).slice(0, MAX_STORED_REJECTION_COUNT);
}

/** Lists {gatewayId, assetSerials} for each message that names an unknown serial. */
function listUnmatchedMessages(classifiedMessages, gatewayId) {
  return classifiedMessages.flatMap(({ rejectedPoints }) => {
    const assetSerials = rejectedPoints
      .filter(({ reason }) => reason === 'unknown_serial')
      .map(({ assetSerial }) => assetSerial);
    return assetSerials.length > 0 ? [{ gatewayId, assetSerials }] : [];
  });
}

function applyMessages(state, classifiedMessages, context) {
  const changes = {
    state,
    trendSamples: classifiedMessages.flatMap(({ lateSamples }) => lateSamples),
    energyAmounts: [],
    fuelEvents: [],
    unmatchedMessages: listUnmatchedMessages(classifiedMessages, context.gatewayId),
  };
  for (const message of classifiedMessages) {
    const messageChanges = applyMessage(changes.state, message, context);
    changes.state = messageChanges.state;
    changes.trendSamples.push(...messageChanges.trendSamples);
    changes.energyAmounts.push(...messageChanges.energyAmounts);
    changes.fuelEvents.push(...messageChanges.fuelEvents);
  }
  return changes;
}

/**
 * Applies one request to a site's monitoring state. messages are {timeMs, points}; hash identifies
 * the request's content; context is {gatewayId, assets, organisation, nowMs}.
 * Returns {state, response, trendSamples, energyAmounts, fuelEvents, unmatchedMessages}.
 */
export function applyRequest(storedState, { messages, hash }, context) {
  const { assets, nowMs } = context;
  const isRepeat = storedState.previousRequest?.hash === hash;
  const storedPoints = isRepeat ? storedState.previousRequest.newerPoints : storedState.points;
  const clockState = isRepeat
    ? storedState.previousRequest.clockState
    : pick(storedState, ['clockFault', 'clockLag']);

  const clock = correctMessageTimes(clockState, messages, nowMs);
  const assetIndex = indexAssets(assets);
  const classifiedMessages = clock.messages.map((message) =>
    classifyPoints(message, assetIndex, storedPoints),
  );
  const response = {
    acceptedCount: sumBy(classifiedMessages, ({ samples }) => samples.length),
    rejectedPoints: classifiedMessages.flatMap(({ rejectedPoints }) => rejectedPoints),
  };

  const seenState = updateOfflineAlarm({ ...storedState, lastSeenAt: nowMs }, context);
  if (isRepeat) return { ...applyMessages(seenState, [], context), response };

  const lateSamples = classifiedMessages.flatMap((message) => message.lateSamples);
  const removedMs = getRemovedDurationMs(storedState.appliedOffsetMs, clock.appliedOffsetMs);
  const state = {
    ...seenState,
    energyState: backdateCounters(storedState.energyState, removedMs),
    appliedOffsetMs: clock.appliedOffsetMs,
    clockFault: clock.clockFault,
    clockLag: clock.clockLag,
    rejectedPoints: updateRejections(storedState.rejectedPoints, response.rejectedPoints, nowMs),
    previousRequest: { hash, clockState, newerPoints: pickNewerPoints(storedPoints, lateSamples) },
  };
  return { ...applyMessages(state, classifiedMessages, context), response };
}
