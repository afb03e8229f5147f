import { ACTIONS, listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { getFreshValue, getReading } from '@mastwatch/functions/domain/readings';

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
