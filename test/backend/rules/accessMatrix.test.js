import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { partition } from 'es-toolkit';
import {
  addDoc,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { ACTORS, createRulesEnvironment, MEMBERS, ORG_PATH } from './rulesEnvironment.js';

const MEMBERS_READ = { get: MEMBERS, list: MEMBERS };
const ADMINS_READ = { get: ['admin'], list: ['admin'] };
const SERVER_ONLY = {};

/** One document of each collection, which no actor owns, and who may use each operation on it. */
const ALLOWED_ACTORS = {
  [ORG_PATH]: { get: MEMBERS },
  [`${ORG_PATH}/alarms/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/assets/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/commands/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/energyIntervals/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/deletedSites/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/fuelEvents/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/groups/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/readings/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/siteNotes/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/sites/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/trends/sample`]: MEMBERS_READ,
  [`${ORG_PATH}/auditEntries/sample`]: ADMINS_READ,
  [`${ORG_PATH}/invitations/sample`]: ADMINS_READ,
  [`${ORG_PATH}/unmatchedMessages/sample`]: ADMINS_READ,
  [`${ORG_PATH}/users/sample`]: ADMINS_READ,
  [`${ORG_PATH}/energyShards/sample`]: SERVER_ONLY,
  [`${ORG_PATH}/energyTotals/sample`]: SERVER_ONLY,
  [`${ORG_PATH}/gatewayIdKeys/sample`]: SERVER_ONLY,
  [`${ORG_PATH}/groupNameKeys/sample`]: SERVER_ONLY,
  [`${ORG_PATH}/planPages/sample`]: SERVER_ONLY,
  [`${ORG_PATH}/siteCodeKeys/sample`]: SERVER_ONLY,
  'accountDeletions/sample': SERVER_ONLY,
  'checkpoints/sample': SERVER_ONLY,
  'deletionJobs/sample': SERVER_ONLY,
  'errorReportLimits/sample': SERVER_ONLY,
  'errorReports/sample': SERVER_ONLY,
  'gatewayChanges/sample': SERVER_ONLY,
  'gateways/sample': SERVER_ONLY,
  'invitationCodes/sample': SERVER_ONLY,
  'memberships/sample': SERVER_ONLY,
};

/** Valid as a site note, so that only ownership refuses it there. */
const SAMPLE_DATA = {
  siteId: 'northSite',
  authorId: 'sample',
  authorName: 'sample',
  text: 'Gate is locked',
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};

const OPERATIONS = {
  get: (documentRef) => getDoc(documentRef),
  list: (documentRef) => getDocs(documentRef.parent),
  create: (documentRef) => addDoc(documentRef.parent, SAMPLE_DATA),
  update: (documentRef) => updateDoc(documentRef, { text: 'Open', updatedAt: serverTimestamp() }),
  delete: (documentRef) => deleteDoc(documentRef),
};

const [allowedCases, refusedCases] = partition(
  Object.keys(ALLOWED_ACTORS).flatMap((path) =>
    Object.keys(OPERATIONS).flatMap((operation) => ACTORS.map((actor) => [actor, operation, path])),
  ),
  ([actor, operation, path]) => ALLOWED_ACTORS[path][operation]?.includes(actor),
);

let environment;

function runOperation(actor, operation, path) {
  return OPERATIONS[operation](doc(environment.getFirestore(actor), path));
}

beforeAll(async () => {
  environment = await createRulesEnvironment();
  await environment.seedDocuments(
    Object.fromEntries(Object.keys(ALLOWED_ACTORS).map((path) => [path, SAMPLE_DATA])),
  );
});

afterAll(() => environment.cleanup());

test.each(allowedCases)('%s can %s %s', async (actor, operation, path) => {
  await assertSucceeds(runOperation(actor, operation, path));
});

test.each(refusedCases)('%s cannot %s %s', async (actor, operation, path) => {
  await assertFails(runOperation(actor, operation, path));
});

test('admin cannot query sites across organisations', async () => {
  await assertFails(getDocs(collectionGroup(environment.getFirestore('admin'), 'sites')));
});
