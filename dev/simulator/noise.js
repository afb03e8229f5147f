/** Returns a repeatable pseudo-random number in [0, 1) for two integers. */
export function getNoise(seed, index) {
  return Math.abs(Math.sin(seed * 127.1 + index * 311.7) * 43758.5453) % 1;
}

/** Returns a number in [0, 1) that moves smoothly to a new pseudo-random value every periodMs. */
export function getSmoothNoise(seed, timeMs, periodMs) {
  const index = Math.floor(timeMs / periodMs);
  const fraction = timeMs / periodMs - index;
  return getNoise(seed, index) * (1 - fraction) + getNoise(seed, index + 1) * fraction;
}
