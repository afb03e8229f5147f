import { listUnusedKeyBatches } from '../../../helpers/transfer/keyBatches';

function createSite(id, issuedTime, lastSeenAt = null) {
  return {
    id,
    gatewayKeyIssuedAt: issuedTime && Date.parse(`2025-05-02T${issuedTime}Z`),
    lastSeenAt,
  };
}

test('groups unused keys by the run that issued them, newest first', () => {
  const sites = [
    createSite('a', '08:00:00'),
    createSite('b', '09:00:00'),
    createSite('c', '08:00:04'),
  ];

  const siteIds = listUnusedKeyBatches(sites).map((batch) => batch.sites.map((site) => site.id));

  expect(siteIds).toEqual([['b'], ['a', 'c']]);
});

test('leaves out sites that have connected or have no key', () => {
  const sites = [
    createSite('connected', '08:00:00', Date.parse('2025-05-03')),
    createSite('new', null),
  ];

  expect(listUnusedKeyBatches(sites)).toEqual([]);
});
