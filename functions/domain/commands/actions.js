import { CONTROL_MODE, RUN_STATE } from '../points.js';

export const SETPOINT_RANGE_C = { min: 18, max: 35 };

/**
 * The action catalog, in display order.
 *
 * - caution is shown before every hold.
 * - warnings names the rules of warnings.js that apply, besides readings_stale.
 * - statePoint is the asset's point that shows the action's effect, or null when none does.
 * - results has a row for each resultState that a gateway may report. Its pointValues are the
 *   values of statePoint that agree with that state; the first is the exact match.
 * - hasSetpoint marks an action that takes parameters.setpointC and reports it as its resultState.
 */
export const ACTIONS = {
  start: {
    assetType: 'generator',
    label: 'Start generator',
    shortLabel: 'Start',
    caution: {
      title: 'The engine will start without warning.',
      message: 'Make sure nobody is working on it.',
    },
    warnings: ['door_open', 'fuel_critical'],
    statePoint: 'run_state',
    results: {
      running: {
        label: 'running',
        headline: 'Generator is running',
        pointValues: [RUN_STATE.running],
      },
    },
  },
  stop: {
    assetType: 'generator',
    label: 'Stop generator',
    shortLabel: 'Stop',
    caution: {
      title: 'The site will lose generator power.',
      message: 'Mains or the batteries must carry the load.',
    },
    warnings: ['mains_unavailable', 'battery_low'],
    isAllowedUnderLock: true,
    statePoint: 'run_state',
    results: {
      stopped: {
        label: 'stopped',
        headline: 'Generator has stopped',
        pointValues: [RUN_STATE.stopped],
      },
      cooling_down: {
        label: 'cooling down',
        headline: 'Cool-down has begun',
        pointValues: [RUN_STATE.coolingDown, RUN_STATE.stopped],
      },
    },
  },
  set_auto_mode: {
    assetType: 'generator',
    label: 'Set generator to auto',
    shortLabel: 'Auto',
    caution: {
      title: 'The engine may start or stop at once.',
      message: 'Its controller takes over. Make sure nobody is working on it.',
    },
    warnings: ['door_open', 'fuel_critical'],
    statePoint: 'control_mode',
    results: {
      auto: { label: 'auto', headline: 'Generator is in auto', pointValues: [CONTROL_MODE.auto] },
    },
  },
  start_test: {
    assetType: 'battery',
    label: 'Start battery test',
    shortLabel: 'Start test',
    caution: {
      title: 'The battery will carry the site load.',
      message: 'Backup time is shorter until it has recharged.',
    },
    warnings: ['mains_unavailable', 'battery_low'],
    statePoint: null,
    results: { testing: { label: 'testing', headline: 'Battery test is running' } },
  },
  stop_test: {
    assetType: 'battery',
    label: 'Stop battery test',
    shortLabel: 'Stop test',
    caution: {
      title: 'The test will end now.',
      message: 'An unfinished test gives no capacity result.',
    },
    warnings: [],
    statePoint: null,
    results: { idle: { label: 'idle', headline: 'Battery test has stopped' } },
  },
  boost_charge: {
    assetType: 'rectifier',
    label: 'Start boost charge',
    shortLabel: 'Boost',
    caution: {
      title: 'The DC bus voltage will rise.',
      message: 'A long boost heats the batteries. Return to float once they are charged.',
    },
    warnings: [],
    statePoint: null,
    results: { boost: { label: 'boost', headline: 'Rectifier is on boost' } },
  },
  float_charge: {
    assetType: 'rectifier',
    label: 'Return to float charge',
    shortLabel: 'Float',
    caution: {
      title: 'The DC bus will drop to float voltage.',
      message: 'Batteries that are not full will charge more slowly.',
    },
    warnings: [],
    statePoint: null,
    results: { float: { label: 'float', headline: 'Rectifier is on float' } },
  },
  turn_on: {
    assetType: 'air_con',
    label: 'Turn on air conditioner',
    shortLabel: 'Turn on',
    caution: {
      title: 'The fan and compressor will start.',
      message: 'They add to the site load. Make sure nobody is working on the unit.',
    },
    warnings: [],
    statePoint: 'run_state',
    results: {
      running: {
        label: 'running',
        headline: 'Air conditioner is on',
        pointValues: [RUN_STATE.running],
      },
    },
  },
  turn_off: {
    assetType: 'air_con',
    label: 'Turn off air conditioner',
    shortLabel: 'Turn off',
    caution: {
      title: 'The shelter will warm up.',
      message: 'Heat shortens battery life and can shut down radio equipment.',
    },
    warnings: ['high_temp'],
    statePoint: 'run_state',
    results: {
      stopped: {
        label: 'stopped',
        headline: 'Air conditioner is off',
        pointValues: [RUN_STATE.stopped],
      },
    },
  },
  set_temperature: {
    assetType: 'air_con',
    label: 'Set temperature',
    shortLabel: 'Setpoint',
    caution: {
      title: 'The shelter temperature will change.',
      message: 'A higher setpoint ages the batteries. A lower one uses more energy.',
    },
    warnings: [],
    hasSetpoint: true,
    statePoint: 'setpoint_c',
    results: {},
  },
  unlock: {
    assetType: 'door',
    label: 'Unlock door',
    shortLabel: 'Unlock',
    caution: {
      title: 'Anyone at the site will be able to enter.',
      message: 'Confirm who is at the door first.',
    },
    warnings: [],
    statePoint: 'locked',
    results: { unlocked: { label: 'unlocked', headline: 'Door is unlocked', pointValues: [0] } },
  },
  lock: {
    assetType: 'door',
    label: 'Lock door',
    shortLabel: 'Lock',
    caution: { title: 'The door will lock.', message: 'Make sure nobody is still inside.' },
    warnings: [],
    statePoint: 'locked',
    results: { locked: { label: 'locked', headline: 'Door is locked', pointValues: [1] } },
  },
};

/** Lists the names of the actions of assetType, in display order. */
export function listActionNames(assetType) {
  return Object.keys(ACTIONS).filter((action) => ACTIONS[action].assetType === assetType);
}
