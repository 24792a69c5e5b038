import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import {
  type DocumentService,
  PDF_PAGE_MARGIN,
  type PickedDocument,
} from '../services/document-service';

const OUTPUT_DIRECTORY_NAME = 'Generated';
// expo-document-picker and expo-print write to these cache subdirectories on both platforms.
const CACHE_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const A4_PAGE_SIZE = { width: 595, height: 842 };
const LETTER_PAGE_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PA', 'PH', 'PR', 'VE'];

export function createExpoDocumentService(): DocumentService {
  // Restore and Import pass a document to each other, so it can be read a second time.
  const contentsByDocument = new WeakMap<PickedDocument, Promise<Uint8Array>>();
  return {
    async pickDocument() {
      // No MIME filter: providers report unreliable types, and formats are detected by content.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }
      // Android providers may omit `asset.size`, so the size comes from the cached copy.
      return { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size };
    },

    readDocument(document) {
      const content = contentsByDocument.get(document) ?? consumeCachedCopy(document);
      contentsByDocument.set(document, content);
      return content;
    },

    async shareFile({ name, mimeType, content }) {
      const file = prepareOutputFile(name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },

    async sharePdf({ name, html }) {
      const margin = PDF_PAGE_MARGIN;
      const { uri } = await printToFileAsync({
        html,
        ...getPageSize(),
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      });
      const file = prepareOutputFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf' });
    },

    async deleteCachedFiles() {
      CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)).forEach(deleteIfExists);
    },
  };
}

/** Reads and deletes the picker's copy, which holds a whole diary and can hold another app's PIN. */
async function consumeCachedCopy({ uri }: PickedDocument): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    deleteIfExists(file);
  }
}

/** The file outlives the share sheet: an Android app may read it after the sheet has closed. */
function prepareOutputFile(name: string): File {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  deleteIfExists(file);
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function getPageSize(): { width: number; height: number } {
  const [{ regionCode }] = getLocales();
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_PAGE_SIZE : A4_PAGE_SIZE;
}
