/** One entry of the practice knowledge base. It is general advice and quotes no measurement. */
export interface Article {
  id: string;
  /** Comma-separated phrases. A question must contain every word of one phrase to retrieve it. */
  keyPhrases: string;
  text: string;
  /** The reply to "why?" or "tell me more". */
  detail: string;
  /** true when its key phrases name a setting, so an article on the question's subject wins. */
  isAboutSetting?: true;
  /** true when a fault in the clip may be part of the answer. */
  dependsOnTechnique?: true;
}
