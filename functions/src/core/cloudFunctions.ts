/** Cloud Functions by their deployed name. */
export type CloudFunctions = Record<string, object>;
