import type {
  DocumentService,
  GeneratedFile,
  HtmlDocument,
  PickedDocument,
} from '../../src/services/document-service';

interface FakeFile {
  name: string;
  content: string | Uint8Array;
  /** Defaults to the size of `content`. */
  sizeBytes?: number;
}

export class FakeDocumentService implements DocumentService {
  /** The files passed to `shareFile` and `sharePdf` since the last `deleteCachedFiles`. */
  sharedFiles: GeneratedFile[] = [];
  sharedPdfs: HtmlDocument[] = [];
  /** If set, `shareFile` and `sharePdf` reject with it. */
  shareError: Error | null = null;
  readCount = 0;

  private pickedDocument: PickedDocument | null = null;
  private pickedBytes: Uint8Array = new Uint8Array();

  /** Until this is called, `pickDocument` simulates a cancelled picker. */
  setPickedFile({ name, content, sizeBytes }: FakeFile): void {
    this.pickedBytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.pickedDocument = {
      uri: `file:///${name}`,
      name,
      sizeBytes: sizeBytes ?? this.pickedBytes.length,
    };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.pickedDocument;
  }

  async readDocument(): Promise<Uint8Array> {
    this.readCount += 1;
    return this.pickedBytes;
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
