import { identity } from 'es-toolkit';
import pMap from 'p-map';
import { database } from '../common/database.js';
import { readPages } from '../common/documents.js';
import {
  getSiteContext,
  isSiteMonitored,
  readSiteState,
  writeSiteState,
} from '../telemetry/siteState.js';

const SITE_CONCURRENCY = 25;

async function* listSites(readingsQuery, filterPage) {
  for await (const page of readPages(readingsQuery)) {
    const snapshots = await filterPage(page);
    yield* snapshots.map(({ ref }) => ({ orgId: ref.parent.parent.id, siteId: ref.id }));
  }
}

/**
 * Applies updateState(state, context) to each site that readingsQuery matches, in a transaction of
 * its own that reads the site again. A site that fails does not stop the others. filterPage takes a
 * page of the query's snapshots, and returns those to update.
 */
export async function updateSiteStates(readingsQuery, updateState, filterPage = identity) {
  const updateSite = (site) =>
    database.runTransaction(async (transaction) => {
      const siteState = await readSiteState(transaction, site);
      if (!isSiteMonitored(siteState)) return;
      const nowMs = Date.now();
      const state = updateState(siteState.state, getSiteContext(siteState, nowMs));
      writeSiteState(transaction, siteState, { state, nowMs });
    });
  await pMap(listSites(readingsQuery, filterPage), updateSite, {
    concurrency: SITE_CONCURRENCY,
    stopOnError: false,
  });
}
