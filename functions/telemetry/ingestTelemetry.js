import { defineGatewayEndpoint } from '../common/gatewayEndpoints.js';
import { storeTelemetry } from './storeTelemetry.js';

/** After a regional outage, each of an instance's 80 requests can hold a full buffer. */
export const ingestTelemetry = defineGatewayEndpoint({ memory: '1GiB' }, storeTelemetry);
