export { renderProductionFiles } from '../modules/production/renderProductionFiles';
