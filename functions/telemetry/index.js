export { ingestTelemetry } from './ingestTelemetry.js';
