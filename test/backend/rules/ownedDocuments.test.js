import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_PINNED_SITE_COUNT } from '@mastwatch/functions/domain/schemas/user';
import { omit, range } from 'es-toolkit';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { createRulesEnvironment, MEMBERS, ORG_PATH } from './rulesEnvironment.js';

let environment;

function getRef(actor, path) {
  return doc(environment.getFirestore(actor), path);
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
});

afterAll(() => environment.cleanup());

describe('own site note', () => {
  const ALLOWED_CASES = [
    ['admin', 'southSite'],
    ['operator', 'southSite'],
    ['operator', 'ungroupedSite'],
    ['northOperator', 'northSite'],
  ];
  const REFUSED_CASES = [
    ['admin', 'deletedSite'],
    ['northOperator', 'southSite'],
    ['northOperator', 'ungroupedSite'],
    ['viewer', 'northSite'],
    ['demoted', 'northSite'],
    ['removed', 'northSite'],
    ['otherAdmin', 'northSite'],
    ['unaffiliated', 'northSite'],
    ['signedOut', 'northSite'],
  ];
  const REVISION = { text: 'Gate is open', updatedAt: serverTimestamp() };

  function buildNote(actor, siteId = 'northSite') {
    return {
      siteId,
      authorId: actor,
      authorName: actor,
      text: 'Gate is locked',
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    };
  }

  function createNoteRef(actor) {
    return getRef(actor, `${ORG_PATH}/siteNotes/${crypto.randomUUID()}`);
  }

  async function seedNote(actor, siteId) {
    const noteRef = createNoteRef(actor);
    await environment.seedDocuments({ [noteRef.path]: buildNote(actor, siteId) });
    return noteRef;
  }

  describe.each([
    ['create', (actor, siteId) => setDoc(createNoteRef(actor), buildNote(actor, siteId))],
    ['update', async (actor, siteId) => updateDoc(await seedNote(actor, siteId), REVISION)],
    ['delete', async (actor, siteId) => deleteDoc(await seedNote(actor, siteId))],
  ])('%s', (_operation, writeNote) => {
    test.each(ALLOWED_CASES)('is allowed for %s at %s', async (actor, siteId) => {
      await assertSucceeds(writeNote(actor, siteId));
    });

    test.each(REFUSED_CASES)('is refused for %s at %s', async (actor, siteId) => {
      await assertFails(writeNote(actor, siteId));
    });
  });

  test('can have 1000 non-ASCII characters', async () => {
    const note = { ...buildNote('admin'), text: '电'.repeat(1000) };

    await assertSucceeds(setDoc(createNoteRef('admin'), note));
  });

  test.each([
    ['blank text', { text: ' \n' }],
    ['1001 characters', { text: 'x'.repeat(1001) }],
    ['text that is not a string', { text: 5 }],
    ["another user's name", { authorName: 'operator' }],
    ['a client createdAt', { createdAt: new Date(0) }],
    ['a client updatedAt', { updatedAt: new Date(0) }],
    ['a siteId that is a path', { siteId: 'northSite/' }],
    ['an unknown field', { isPinned: true }],
  ])('cannot be created with %s', async (_description, fields) => {
    await assertFails(setDoc(createNoteRef('admin'), { ...buildNote('admin'), ...fields }));
  });

  test.each(Object.keys(buildNote('admin')))('cannot be created without %s', async (field) => {
    await assertFails(setDoc(createNoteRef('admin'), omit(buildNote('admin'), [field])));
  });

  test.each([
    ['empty text', { text: '' }],
    ['another site', { siteId: 'southSite' }],
    ['another authorId', { authorId: 'operator' }],
    ['another authorName', { authorName: 'operator' }],
    ['another createdAt', { createdAt: new Date(0) }],
    ['a client updatedAt', { updatedAt: new Date(0) }],
  ])('cannot be updated to %s', async (_description, fields) => {
    await assertFails(updateDoc(await seedNote('admin'), { ...REVISION, ...fields }));
  });
});

describe('own membership', () => {
  test.each(['viewer', 'unaffiliated'])('is readable by %s', async (actor) => {
    await assertSucceeds(getDoc(getRef(actor, `memberships/${actor}`)));
  });

  test.each(['otherAdmin', 'unaffiliated'])('is not writable by %s', async (actor) => {
    await assertFails(setDoc(getRef(actor, `memberships/${actor}`), { orgId: 'towers' }));
  });

  test('cannot be deleted', async () => {
    await assertFails(deleteDoc(getRef('admin', 'memberships/admin')));
  });
});

describe('own users document', () => {
  function getUserRef(actor) {
    return getRef(actor, `${ORG_PATH}/users/${actor}`);
  }

  function buildSiteIds(siteCount) {
    return range(siteCount).map((index) => `site${index}`);
  }

  test.each(MEMBERS)('is readable by %s', async (actor) => {
    await assertSucceeds(getDoc(getUserRef(actor)));
  });

  test('reads as absent after removal', async () => {
    const snapshot = await getDoc(getUserRef('removed'));

    expect(snapshot.exists()).toBe(false);
  });

  test.each(MEMBERS)('takes a pinned site from %s', async (actor) => {
    await assertSucceeds(updateDoc(getUserRef(actor), { pinnedSiteIds: ['northSite'] }));
  });

  test.each([
    ['a 60-character name', { displayName: 'é'.repeat(60) }],
    ['no pinned sites', { pinnedSiteIds: [] }],
    ['the maximum of pinned sites', { pinnedSiteIds: buildSiteIds(MAX_PINNED_SITE_COUNT) }],
  ])('accepts %s', async (_description, fields) => {
    await assertSucceeds(updateDoc(getUserRef('viewer'), fields));
  });

  test.each([
    ['another role', { role: 'admin' }],
    ['all groups', { groupIds: [] }],
    ['another orgId', { orgId: 'other' }],
    ['another e-mail address', { email: 'other@example.com' }],
    ['a blank name', { displayName: '  ' }],
    ['a 61-character name', { displayName: 'x'.repeat(61) }],
    ['a name that is not a string', { displayName: 5 }],
    ['pinned sites that are not a list', { pinnedSiteIds: 'northSite' }],
    ['a pinned site that is a number', { pinnedSiteIds: [5] }],
    ['a pinned site that is a path', { pinnedSiteIds: ['sites/northSite'] }],
    ['a 129-character pinned site id', { pinnedSiteIds: ['x'.repeat(129)] }],
    ['too many pinned sites', { pinnedSiteIds: buildSiteIds(MAX_PINNED_SITE_COUNT + 1) }],
  ])('refuses %s', async (_description, fields) => {
    await assertFails(updateDoc(getUserRef('northOperator'), fields));
  });

  test('cannot be renamed by an Administrator', async () => {
    const userRef = getRef('admin', `${ORG_PATH}/users/viewer`);

    await assertFails(updateDoc(userRef, { displayName: 'Renamed' }));
  });

  test('cannot be created again after removal', async () => {
    const user = { displayName: 'removed', role: 'admin', groupIds: [], pinnedSiteIds: [] };

    await assertFails(setDoc(getUserRef('removed'), user));
  });

  test('cannot be deleted', async () => {
    await assertFails(deleteDoc(getUserRef('admin')));
  });
});
