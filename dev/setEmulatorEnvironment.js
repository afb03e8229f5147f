/** Import this module before any that loads the Admin SDK, which reads the environment once. */
import { EMULATOR_ENVIRONMENT } from './emulatorConfig.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
