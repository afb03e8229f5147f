import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorConfig.js';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
