import { useShallow } from 'zustand/react/shallow';
import { removeCommandRequest, useCommandRequestStore } from '../../stores/commandRequestStore';

/** Returns this phone's requests to the site that are undecided or were refused, and dismissRequest. */
export function useCommandRequests(siteId) {
  const requests = useCommandRequestStore(
    useShallow((state) => Object.values(state).filter((request) => request.siteId === siteId)),
  );
  return { requests, dismissRequest: (request) => removeCommandRequest(request.assetId) };
}
