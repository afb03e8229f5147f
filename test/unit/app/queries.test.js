/** Runs the real Firestore Lite against scripted HTTP responses. */
import { initializeApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';
import { fetchDocuments } from '../../../api/queries';

const SITES_QUERY = { collectionName: 'sites' };
const SITES_PATH = 'projects/test/databases/(default)/documents/orgs/org/sites';
const TIME = '2026-03-01T18:00:00Z';

let fetchSpy;

function buildResult(siteId) {
  return { document: { name: `${SITES_PATH}/${siteId}`, fields: {}, updateTime: TIME } };
}

function queueResponses(...bodies) {
  for (const body of bodies) fetchSpy.mockResolvedValueOnce(Response.json(body));
}

beforeAll(() => {
  initializeApp({ projectId: 'test' });
  setLogLevel('silent');
});

beforeEach(() => {
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => fetchSpy.mockRestore());

test('continues after a page that the server cut short with an error', async () => {
  queueResponses([buildResult('a'), { error: { code: 503 } }], [buildResult('b')], []);

  expect(await fetchDocuments('org', SITES_QUERY)).toEqual([{ id: 'a' }, { id: 'b' }]);
});

test('reports a failed network request as unavailable', async () => {
  await expect(fetchDocuments('org', SITES_QUERY)).rejects.toMatchObject({ code: 'unavailable' });
});

test('requests no further page after its signal aborts', async () => {
  const abortController = new AbortController();
  queueResponses([buildResult('a')]);
  const load = fetchDocuments('org', SITES_QUERY, abortController.signal);

  abortController.abort();

  await expect(load).rejects.toThrow('the read of sites was aborted');
});
