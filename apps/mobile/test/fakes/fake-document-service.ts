import type {
  DocumentService,
  GeneratedFile,
  HtmlDocument,
  PickedDocument,
} from '../../src/services/document-service';

export class FakeDocumentService implements DocumentService {
  /** The result of `pickDocument`. Null simulates a cancelled picker. */
  pickedDocument: PickedDocument | null = null;
  /** The files passed to `shareFile` and `sharePdf` since the last `deleteCachedFiles`. */
  sharedFiles: GeneratedFile[] = [];
  sharedPdfs: HtmlDocument[] = [];
  /** If set, `shareFile` and `sharePdf` reject with it. */
  shareError: Error | null = null;

  setPickedFile({ name, content }: Pick<GeneratedFile, 'name' | 'content'>): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.pickedDocument = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.pickedDocument;
  }

  async shareFile(file: GeneratedFile): Promise<void> {
    if (this.shareError) {
      throw this.shareError;
    }
    this.sharedFiles.push(file);
  }

  async sharePdf(document: HtmlDocument): Promise<void> {
    if (this.shareError) {
      throw this.shareError;
    }
    this.sharedPdfs.push(document);
  }

  async deleteCachedFiles(): Promise<void> {
    this.sharedFiles = [];
    this.sharedPdfs = [];
  }
}
