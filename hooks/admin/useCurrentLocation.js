import { round } from 'es-toolkit';
import { useState } from 'react';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

/** Six decimals of a degree are about 10 cm, which is finer than any phone's fix. */
const DECIMAL_COUNT = 6;

/** requestLocation() passes {lat, lng} to onFound, or sets failure to denied or unavailable. */
export function useCurrentLocation(onFound) {
  const { location } = useServices();
  const [failure, setFailure] = useState(null);
  const action = useAction(async () => {
    setFailure(null);
    const { status, lat, lng } = await location.getCurrentPosition();
    if (status !== 'found') setFailure(status);
    else onFound({ lat: round(lat, DECIMAL_COUNT), lng: round(lng, DECIMAL_COUNT) });
  });
  return { requestLocation: action.run, isLocating: action.isRunning, failure };
}
