import {
  isSuggestedAction,
  listStartableGenerators,
} from '../../../helpers/commands/suggestedAction';

const GENERATOR = { id: 'a1', type: 'generator' };

test.each([
  ['stopped', { value: 0, ts: 0 }, ['start']],
  ['running', { value: 1, ts: 0 }, ['stop']],
  ['in fault', { value: 4, ts: 0 }, []],
  ['last seen running an hour ago', { value: 1, ts: -3_600_000 }, []],
])(
  'suggests the reversing action, if any, for a generator that is %s',
  (_state, reading, expectedActions) => {
    const plant = { points: { a1: { run_state: reading } }, nowMs: 0, offlineAfterMin: 15 };

    const actions = ['start', 'stop', 'set_auto_mode'].filter((action) =>
      isSuggestedAction(action, GENERATOR, plant),
    );

    expect(actions).toEqual(expectedActions);
  },
);

test.each([
  ['is stopped and allows start', { runState: 0, commands: ['start'] }, ['a1']],
  ['is running', { runState: 1, commands: ['start'] }, []],
  ['does not allow start', { runState: 0, commands: ['stop'] }, []],
])('lists the startable generators when the only one %s', (_state, generator, expectedIds) => {
  const plant = {
    assets: [{ ...GENERATOR, commands: generator.commands }],
    points: { a1: { run_state: { value: generator.runState, ts: 0 } } },
    nowMs: 0,
    offlineAfterMin: 15,
  };

  expect(listStartableGenerators(plant).map(({ id }) => id)).toEqual(expectedIds);
});
