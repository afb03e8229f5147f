export { acknowledgeAlarms } from './acknowledgeAlarms.js';
export { applyThresholdChanges } from './applyThresholdChanges.js';
export { sweepOfflineSites } from './sweepOfflineSites.js';
