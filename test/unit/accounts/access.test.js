import {
  buildAccessData,
  describeAccess,
  getAccessValues,
  getDeletionScope,
} from '../../../helpers/accounts/access';

const GROUPS = [
  { id: 'north', name: 'North' },
  { id: 'south', name: 'South' },
];

test.each([
  ['viewer', [], 'Viewer'],
  ['operator', [], 'Operator · All groups'],
  ['operator', ['south', 'deleted', 'north'], 'Operator · North, South'],
  ['operator', ['deleted'], 'Operator · No groups'],
])('describes role %s with groupIds %j as "%s"', (role, groupIds, expectedText) => {
  expect(describeAccess({ role, groupIds }, GROUPS)).toBe(expectedText);
});

test.each([
  ['operator', [], true],
  ['operator', ['deleted'], false],
  ['viewer', [], false],
])('starts the form of role %s with groupIds %j at hasAllGroups %p', (role, groupIds, expected) => {
  expect(getAccessValues({ role, groupIds }, GROUPS).hasAllGroups).toBe(expected);
});

test.each([
  ['operator', false, ['north']],
  ['operator', true, []],
  ['viewer', false, []],
])('sends role %s with hasAllGroups %p as groupIds %j', (role, hasAllGroups, expectedIds) => {
  const values = { role, hasAllGroups, groupIds: ['north', 'deleted'] };

  expect(buildAccessData(values, GROUPS).groupIds).toEqual(expectedIds);
});

test.each([
  [[], 'organisation'],
  [[{ id: 'other', role: 'viewer' }], 'blocked'],
  [[{ id: 'other', role: 'admin' }], 'account'],
])("an Administrator's deletion beside %j has the scope %s", (otherUsers, expectedScope) => {
  const admin = { id: 'self', role: 'admin' };

  expect(getDeletionScope(admin, [admin, ...otherUsers])).toBe(expectedScope);
});
