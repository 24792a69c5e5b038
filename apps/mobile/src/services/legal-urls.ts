/** The publisher's pages, which both stores require a subscription app to link to. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}
