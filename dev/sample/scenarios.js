/**
 * The sample sites that are or were in trouble, by name. Hours count back from the time of seeding.
 *
 * - incidents: [{type, startHoursAgo, durationHours?}]; one without a duration does not end.
 * - fuelPct: the level at the time of seeding, after five weeks without a delivery.
 * - healthPct: the state of health of the batteries.
 * - silentHours: how long ago the gateway sent its last message.
 * - commandFault: 'ignore' or 'fail'.
 * - hint: printed by npm run dev.
 */
export const SCENARIOS = {
  'Bahati Market': { hint: 'healthy: hold Start on its generator' },
  'Menengai Ridge': {
    hint: 'mains failure, on its generator, low fuel',
    incidents: [{ type: 'mains_failure', startHoursAgo: 5 }],
    fuelPct: 18.5,
  },
  'Gilgil Junction': {
    hint: 'mains failure, on battery',
    incidents: [{ type: 'mains_failure', startHoursAgo: 4, durationHours: 7 }],
  },
  'Timboroa Summit': {
    hint: 'mains failure and a generator fault',
    incidents: [
      { type: 'mains_failure', startHoursAgo: 2, durationHours: 6 },
      { type: 'generator_fault', startHoursAgo: 1.5 },
    ],
  },
  'Magadi Works': {
    hint: 'air conditioner fault, high temperature',
    incidents: [{ type: 'air_con_fault', startHoursAgo: 3 }],
  },
  'Mai Mahiu': {
    hint: 'suspected fuel loss',
    incidents: [
      { type: 'door_open', startHoursAgo: 20.25, durationHours: 1.5 },
      { type: 'fuel_theft', startHoursAgo: 20, durationHours: 1 },
    ],
  },
  'Eburru Forest': { hint: 'offline', silentHours: 0.75 },
  'Subukia Viewpoint': { hint: 'its gateway ignores commands', commandFault: 'ignore' },
  'Marigat Town': { hint: 'its gateway fails commands', commandFault: 'fail' },
  'Lanet Airstrip': {
    hint: 'door open, locked for maintenance',
    incidents: [{ type: 'door_open', startHoursAgo: 0.75 }],
  },
  'Cherangani Peak': { silentHours: 29 },
  'Ngong Hills': {
    incidents: [{ type: 'mains_failure', startHoursAgo: 46, durationHours: 40 }],
    fuelPct: 8,
  },
  'Eldama Ravine': {
    incidents: [{ type: 'mains_failure', startHoursAgo: 60, durationHours: 30 }],
    fuelPct: 15,
  },
  'Ol Kalou': {
    incidents: [{ type: 'mains_failure', startHoursAgo: 31, durationHours: 20 }],
    fuelPct: 17,
    healthPct: 68,
  },
  'Naivasha Town': {
    incidents: [
      { type: 'air_con_fault', startHoursAgo: 52, durationHours: 5 },
      { type: 'door_open', startHoursAgo: 48.5, durationHours: 2 },
    ],
  },
  'Narok Town': { incidents: [{ type: 'generator_fault', startHoursAgo: 15, durationHours: 6 }] },
  'Nandi Hills': { healthPct: 58 },
  'Solai Dam': { healthPct: 64 },
};
