import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { delay, Mutex } from 'es-toolkit';
import { advancePlant, getPlantValues, operatePlant } from './plant.js';

const MAX_BUFFERED_MESSAGE_COUNT = 100;
const OPERATION_WINDOW_MS = 10 * SECOND_MS;

/** The time that the equipment's controller takes to respond. */
const OPERATION_DELAY_MS = 2 * SECOND_MS;

class GatewayRequestError extends Error {
  constructor(gatewayId, { status, body }) {
    super(`${gatewayId} got ${status} ${body.error.code}: ${body.error.message}`);
    this.code = body.error.code;
  }
}

/** A site gateway that connects a simulated plant to the public gateway protocol. */
export class SimulatedGateway {
  #client;
  #commandFault;
  #bufferedMessages = [];
  #resultsByCommandId = new Map();
  #requestMutex = new Mutex();

  /** commandFault is 'ignore' for a gateway that never fetches commands, or 'fail'. */
  constructor({ siteId, client, plant, commandFault = null }) {
    this.siteId = siteId;
    this.plant = plant;
    this.#client = client;
    this.#commandFault = commandFault;
  }

  /** Reports the plant's values, after any earlier messages that were not stored. */
  async reportReadings() {
    await this.#sendRequest(async () => {
      this.plant = advancePlant(this.plant, Date.now());
      const message = this.#client.buildMessage(getPlantValues(this.plant), this.plant.timeMs);
      this.#bufferedMessages = [...this.#bufferedMessages, message].slice(
        -MAX_BUFFERED_MESSAGE_COUNT,
      );
      const response = await this.#client.ingestTelemetry(this.#bufferedMessages);
      if (response.status === 200) this.#bufferedMessages = [];
      return response;
    });
  }

  /** Fetches the queued commands, without holding the request, and runs each. */
  async runQueuedCommands() {
    if (this.#commandFault === 'ignore') return;
    const { body } = await this.#sendRequest(() => this.#client.pollCommands(0));
    for (const command of body.commands) await this.#runCommand(command);
  }

  async #runCommand(command) {
    const { commandId } = command;
    const deadlineMs = Date.now() + OPERATION_WINDOW_MS;
    const { status } = await this.#sendAnswer({ commandId, status: 'acknowledged' });
    if (status !== 200) return;

    await delay(OPERATION_DELAY_MS);
    if (!this.#resultsByCommandId.has(commandId)) {
      this.#resultsByCommandId.set(commandId, this.#operateEquipment(command, deadlineMs));
    }
    const result = this.#resultsByCommandId.get(commandId);
    await this.#sendAnswer({ commandId, status: result.error ? 'failed' : 'succeeded', ...result });
    await this.reportReadings();
  }

  #operateEquipment(command, deadlineMs) {
    if (Date.now() > deadlineMs) return { error: 'The acknowledgement was confirmed too late.' };
    if (this.#commandFault === 'fail') return { error: 'The controller did not answer on Modbus.' };
    const { plant, ...result } = operatePlant(advancePlant(this.plant, Date.now()), command);
    this.plant = plant;
    return result;
  }

  /** 409 says that the command has expired or is final, which is not a fault of the gateway. */
  #sendAnswer(answer) {
    return this.#sendRequest(() => this.#client.acknowledgeCommand(answer), [200, 409]);
  }

  /** The protocol allows a gateway one request at a time. */
  async #sendRequest(postRequest, expectedStatuses = [200]) {
    await this.#requestMutex.acquire();
    const response = await postRequest().finally(() => this.#requestMutex.release());
    if (expectedStatuses.includes(response.status)) return response;
    throw new GatewayRequestError(this.#client.gatewayId, response);
  }
}
