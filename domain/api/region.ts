/** Where the functions run; the app and the server must agree. */
export const REGION = 'asia-southeast1';
