import './common/setup.js';

export * from './accounts/index.js';
export * from './alarms/index.js';
export * from './commands/index.js';
export * from './energy/index.js';
export * from './planning/index.js';
export * from './sites/index.js';
export * from './telemetry/index.js';
