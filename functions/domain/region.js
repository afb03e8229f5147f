/** The Cloud Functions region. The server deploys to it and the app calls it. */
export const FUNCTIONS_REGION = 'us-central1';
