import { addCatalogListeners } from './catalogListeners';
import { addCountyListeners } from './countyListeners';
import { addLookAheadListeners } from './lookAheadListeners';
import { addScreenOffListeners } from './screenOffListeners';
import type { StartListening } from '../storeTypes';

export function addRoadDataListeners(startListening: StartListening): void {
  addCatalogListeners(startListening);
  addCountyListeners(startListening);
  addLookAheadListeners(startListening);
  addScreenOffListeners(startListening);
}
