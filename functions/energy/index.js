export { getEnergyReport } from './getEnergyReport.js';
export { rollUpEnergy } from './rollUpEnergy.js';
