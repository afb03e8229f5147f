import { ACTIONS, listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { getFreshValue, getReading, listAssets } from '@mastwatch/functions/domain/readings';

function isInEffect(action, asset, plant) {
  const { statePoint, results } = ACTIONS[action];
  if (statePoint === null) return false;
  const value = getFreshValue(getReading(plant, asset.id, statePoint));
  return Object.values(results).some(({ pointValues }) => pointValues.includes(value));
}

/** Whether action reverses the asset's live state, as stop does for a running generator. */
export function isSuggestedAction(action, asset, plant) {
  return listActionNames(asset.type).some(
    (otherAction) =>
      otherAction !== action &&
      ACTIONS[otherAction].statePoint === ACTIONS[action].statePoint &&
      isInEffect(otherAction, asset, plant),
  );
}

/** Lists the generators that allow a remote start and whose live state is stopped. */
export function listStartableGenerators(plant) {
  return listAssets(plant, 'generator').filter(
    (asset) => asset.commands.includes('start') && isSuggestedAction('start', asset, plant),
  );
}
