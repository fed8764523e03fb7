import fc from 'fast-check';
import type { Fault } from '../../support/FaultProxy';

export const JOB_COUNT = 2;
export const TASK_COUNT = 4;

/** Indexes 0 and 1 are the cleaners' phones, and 2 is the customer's browser. */
const phoneIndex = fc.nat(1);
const clientIndex = fc.nat(2);
const jobIndex = fc.nat(JOB_COUNT - 1);

const workStep = fc.record({
  type: fc.constant('work'),
  phoneIndex,
  jobIndex,
  taskIndex: fc.nat(TASK_COUNT - 1),
  action: fc.oneof(
    { weight: 10, arbitrary: fc.constant('toggle') },
    {
      weight: 6,
      arbitrary: fc.constantFrom('reason', 'tick_all', 'irregularity', 'photo'),
    },
    { weight: 3, arbitrary: fc.constantFrom('sign', 'sign', 'skip') },
  ),
});

const faultStep = fc.record({
  type: fc.constant('fault'),
  clientIndex,
  route: fc.constantFrom(
    '^(POST|PATCH|DELETE)',
    'task-entries',
    '/uploads',
    '^GET',
  ),
  fault: fc.constantFrom<Fault>(
    'drop_reply',
    'drop_reply',
    'drop_request',
    'duplicate',
    'captive_portal',
    {
      problem: 'unavailable',
    },
  ),
});

const clientStep = fc.record({
  type: fc.constantFrom(
    'go_offline',
    'go_online',
    'go_online',
    'restart_app',
    'close_socket',
    'delay_reply',
    'replay_writes',
  ),
  clientIndex,
});

const adminStep = fc.record({
  type: fc.constant('admin'),
  jobIndex,
  action: fc.constantFrom('cancel', 'reinstate', 'unassign', 'assign'),
});

const step = fc.oneof(
  { weight: 600, arbitrary: workStep },
  { weight: 130, arbitrary: faultStep },
  { weight: 170, arbitrary: clientStep },
  { weight: 40, arbitrary: adminStep },
  {
    weight: 120,
    arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(60) }),
  },
  {
    weight: 15,
    arbitrary: fc.record({
      type: fc.constantFrom('start_outage', 'end_outage'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('restart_server') }) },
);

export const stepsArbitrary = fc.noBias(
  fc.array(step, { minLength: 30, maxLength: 70 }),
);

type ValueOf<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof step>;
export type WorkStep = ValueOf<typeof workStep>;
export type ClientStep = ValueOf<typeof clientStep>;
export type AdminStep = ValueOf<typeof adminStep>;

export function generateSteps(seed: number): Step[] {
  return fc.sample(stepsArbitrary, { seed, numRuns: 1 }).flat();
}
