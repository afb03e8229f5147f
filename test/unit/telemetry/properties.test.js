import { telemetryBatchSchema } from '@mastwatch/functions/domain/schemas/telemetry';
import { validateInput } from '@mastwatch/functions/domain/schemas/validate';
import { pick, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createBodyArbitrary, pointsArbitrary } from './arbitraries.js';
import { buildMessage, createSiteModel, getTimeAfter, START_MS } from './siteModel.js';

const OPTIONS = { seed: 20240502, numRuns: 100 };

const bodyArbitrary = createBodyArbitrary({ gatewayId: 'GW-1', nowMs: START_MS });

/** A gateway's buffer from the last two hours, oldest first. Times can repeat. */
const bufferArbitrary = fc
  .array(fc.tuple(fc.integer({ min: -120, max: 0 }), pointsArbitrary), {
    minLength: 2,
    maxLength: 12,
  })
  .map((entries) =>
    entries.map(([minuteCount, points]) => ({
      ...buildMessage({}, getTimeAfter(minuteCount)),
      points,
    })),
  )
  .map((messages) => sortBy(messages, ['ts']));

function isWellFormed(body) {
  return !validateInput(telemetryBatchSchema, [body].flat()).error;
}

function getResults(site) {
  return {
    ...pick(site.state, ['points', 'alarms', 'powerSource', 'powerSourceChangedAt', 'fuelUsage']),
    ...pick(site.state.summary, ['status', 'alarmCounts']),
    ...pick(site, ['trendSamples', 'energyAmounts', 'fuelEvents', 'unmatchedMessages']),
  };
}

test('any JSON body is refused whole, or has each point accepted or rejected', () => {
  const property = fc.property(
    fc.array(bodyArbitrary, { minLength: 1, maxLength: 4 }),
    (bodies) => {
      const site = createSiteModel();
      const wellFormedBodies = bodies.filter(isWellFormed);

      const responses = wellFormedBodies.map((body) => site.postBody(body));

      expect(
        sumBy(responses, (response) => response.acceptedCount + response.rejectedPoints.length),
      ).toBe(sumBy(wellFormedBodies.flat(), ({ points }) => points.length));
    },
  );

  fc.assert(property, OPTIONS);
});

test('repeating a request changes neither its results nor its response', () => {
  const requestArbitrary = bodyArbitrary.filter(isWellFormed);
  const property = fc.property(requestArbitrary, requestArbitrary, (earlierBody, body) => {
    const [site, repeatingSite] = [createSiteModel(), createSiteModel()];
    site.postBody(earlierBody);
    const response = site.postBody(body);
    repeatingSite.postBody(earlierBody);
    repeatingSite.postBody(body);

    const repeatedResponse = repeatingSite.postBody(body);

    expect(getResults(repeatingSite)).toEqual(getResults(site));
    expect(repeatedResponse).toEqual(response);
  });

  fc.assert(property, OPTIONS);
});

test('splitting a buffer into two requests changes no result', () => {
  const property = fc.property(bufferArbitrary, fc.nat(), (messages, splitSeed) => {
    const splitIndex = 1 + (splitSeed % (messages.length - 1));
    const [site, splittingSite] = [createSiteModel(), createSiteModel()];
    site.postBody(messages);

    splittingSite.postBody(messages.slice(0, splitIndex));
    splittingSite.postBody(messages.slice(splitIndex));

    expect(getResults(splittingSite)).toEqual(getResults(site));
  });

  fc.assert(property, OPTIONS);
});

test('two alarms of one type and asset are never open at the same time', () => {
  const property = fc.property(fc.array(bufferArbitrary, { maxLength: 2 }), (buffers) => {
    const site = createSiteModel();

    buffers.forEach((messages) => site.postBody(messages));

    const alarms = site.listAlarms();
    const overlappingAlarms = alarms.filter((alarm, index) =>
      alarms
        .slice(0, index)
        .some(
          ({ type, assetId, clearedAt }) =>
            type === alarm.type &&
            assetId === alarm.assetId &&
            (clearedAt ?? Infinity) > alarm.raisedAt,
        ),
    );
    expect(overlappingAlarms).toEqual([]);
  });

  fc.assert(property, OPTIONS);
});
