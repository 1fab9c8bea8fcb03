import * as fc from 'fast-check';
import times from 'lodash/times';

import {
  NETWORK_LATENCY_MS,
  QueueSimulation,
  SERVER_MODES,
  WRITE_LATENCY_MS,
} from '@/test/queue-simulation';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// The short delays end during a write or a request.
const DELAYS_MS = [
  0,
  1.5 * WRITE_LATENCY_MS,
  3 * WRITE_LATENCY_MS,
  1.5 * NETWORK_LATENCY_MS,
  3 * NETWORK_LATENCY_MS,
  MINUTE_MS,
  40 * MINUTE_MS,
];

const eventArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('send'),
      hasScreenshot: fc.boolean(),
      tapCount: fc.constantFrom(1, 2),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('server'), mode: fc.constantFrom(...SERVER_MODES) }),
  },
  { weight: 2, arbitrary: fc.constant({ type: 'restart' }) },
  fc.constant({ type: 'resend' }),
  fc.record({ type: fc.constant('connection'), isOffline: fc.boolean() }),
  fc.record({ type: fc.constant('storage'), remainingWriteCount: fc.constantFrom(0, 2, Infinity) }),
  fc.record({ type: fc.constant('clock'), offsetMs: fc.constantFrom(-DAY_MS, -MINUTE_MS, DAY_MS) }),
);
const scheduleArbitrary = fc.array(fc.tuple(eventArbitrary, fc.constantFrom(...DELAYS_MS)), {
  minLength: 5,
  maxLength: 20,
});

async function applyEvent(simulation: QueueSimulation, event) {
  switch (event.type) {
    case 'send':
      await simulation.writeDraft(event.hasScreenshot);
      times(event.tapCount, () => simulation.pressSend());
      break;
    case 'server':
      simulation.serverMode = event.mode;
      break;
    case 'restart':
      await simulation.restartApp();
      break;
    case 'resend':
      simulation.resendFailedMessages();
      break;
    case 'connection':
      simulation.services.connection.setOffline(event.isOffline);
      break;
    case 'storage':
      simulation.services.storage.remainingWriteCount = event.remainingWriteCount;
      break;
    case 'clock':
      jest.setSystemTime(Date.now() + event.offsetMs);
      break;
  }
}

async function recoverFromFaults(simulation: QueueSimulation) {
  simulation.serverMode = 'accept';
  simulation.services.storage.remainingWriteCount = Infinity;
  await simulation.restartApp();
  simulation.services.connection.setOffline(false);
  simulation.resendFailedMessages();
  await jest.advanceTimersByTimeAsync(31 * MINUTE_MS);
}

test('each message reaches the inbox exactly once, in 1,000 schedules', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-01') });

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const simulation = new QueueSimulation();
    await simulation.restartApp();
    for (const [event, delayMs] of schedule) {
      await applyEvent(simulation, event);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await recoverFromFaults(simulation);

    const rows = [...simulation.inbox.values()];
    const receivedBodies = rows.map(({ body }) => body).sort();
    const { draft, messages } = simulation.store.getValue();
    expect(rows).toEqual(expect.arrayContaining(simulation.confirmedMessages));
    expect(receivedBodies).toEqual([...new Set(messages.map(({ body }) => body))].sort());
    expect(receivedBodies).not.toContain(draft.body);
    expect(messages.filter(({ status }) => status !== 'sent')).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
