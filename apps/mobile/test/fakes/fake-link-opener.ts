import type { LinkOpener } from '../../src/services/link-opener';

export class FakeLinkOpener implements LinkOpener {
  /** The URL schemes that an installed app handles. */
  supportedSchemes = ['https'];
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    if (!this.supportedSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
      throw new Error(`No app handles ${url}`);
    }
    this.openedUrls.push(url);
  }
}
