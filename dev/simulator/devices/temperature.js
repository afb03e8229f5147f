/** Returns the temperature after timeConstantCount time constants of first-order heat exchange. */
export function approachTemperature(currentC, targetC, timeConstantCount) {
  return targetC + (currentC - targetC) * Math.exp(-timeConstantCount);
}
