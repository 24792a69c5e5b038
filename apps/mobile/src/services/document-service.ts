/** Plain data, so that it can be a route parameter. */
export interface PickedDocument {
  uri: string;
  name: string;
  /** Known before the content is read, so that an oversized file can be refused unread. */
  sizeBytes: number;
}

export interface GeneratedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface HtmlDocument {
  /** The name of the PDF file. */
  name: string;
  html: string;
}

export interface DocumentService {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  readDocument(document: PickedDocument): Promise<Uint8Array>;
  /** Opens the share sheet. Resolves when it closes; the system reports no outcome. */
  shareFile(file: GeneratedFile): Promise<void>;
  /** Prints `document` to a PDF file and opens the share sheet. */
  sharePdf(document: HtmlDocument): Promise<void>;
  /** Deletes every generated file and every cached copy of a picked file. */
  deleteCachedFiles(): Promise<void>;
}

/** In points. iOS takes it as a print option, and Android from the `@page` rule of the HTML. */
export const PDF_PAGE_MARGIN = 40;
