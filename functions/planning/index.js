export { getPlanningReport } from './getPlanningReport.js';
