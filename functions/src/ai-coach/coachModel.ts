export interface CoachModel {
  /** true when questions leave the backend, which requires the user's consent. */
  isExternal: boolean;
}
