import { summarizeGroups } from '../../../helpers/admin/groupSummaries';

const GROUPS = [{ id: 'north', name: 'North' }];

test('counts the sites of a group by status', () => {
  const sites = ['online', 'online', 'alarm'].map((status) => ({ groupId: 'north', status }));

  expect(summarizeGroups(GROUPS, sites)).toEqual([
    { id: 'north', name: 'North', siteCount: 3, statusCounts: { online: 2, alarm: 1, offline: 0 } },
  ]);
});

test('counts a site whose group is being deleted as ungrouped', () => {
  const sites = [null, 'deleted'].map((groupId) => ({ groupId, status: 'offline' }));

  expect(summarizeGroups(GROUPS, sites)[1]).toMatchObject({ name: 'Ungrouped', siteCount: 2 });
});
