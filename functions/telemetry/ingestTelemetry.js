import { defineGatewayEndpoint } from '../common/gatewayEndpoints.js';
import { storeTelemetry } from './storeTelemetry.js';

export const ingestTelemetry = defineGatewayEndpoint({}, storeTelemetry);
