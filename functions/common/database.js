import { getFirestore } from 'firebase-admin/firestore';
import { adminApp } from './setup.js';

export const database = getFirestore(adminApp);

export function getOrganisationRef(orgId) {
  return database.collection('orgs').doc(orgId);
}

/** Returns orgs/{orgId}/{collectionName}. */
export function getCollectionRef(orgId, collectionName) {
  return getOrganisationRef(orgId).collection(collectionName);
}

/** Returns orgs/{orgId}/{collectionName}/{documentId}. */
export function getDocumentRef(orgId, collectionName, documentId) {
  return getCollectionRef(orgId, collectionName).doc(documentId);
}

export function getMembershipRef(userId) {
  return database.collection('memberships').doc(userId);
}

export function getGatewaysRef() {
  return database.collection('gateways');
}

export function getGatewayRef(siteId) {
  return getGatewaysRef().doc(siteId);
}
