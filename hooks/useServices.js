import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device services that the entry handed to App. */
export function useServices() {
  return use(ServicesContext);
}
