export { acknowledgeCommand } from './acknowledgeCommand.js';
export { pollCommands } from './pollCommands.js';
export { sendCommand } from './sendCommand.js';
export { setMaintenanceLock } from './setMaintenanceLock.js';
export { sweepCommands } from './sweepCommands.js';
