import type { DocumentService } from '../../src/services/document-service';

/** Stands in for the share sheet with a download, and for the PDF with the print dialog. */
export function createBrowserDocumentService(): DocumentService {
  const printFrame = document.createElement('iframe');
  printFrame.hidden = true;
  printFrame.addEventListener('load', () => printFrame.contentWindow?.print());

  return {
    async pickDocument() {
      const file = await selectFile();
      return file
        ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size }
        : null;
    },

    async readDocument({ uri }) {
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },

    async shareFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
      link.click();
      URL.revokeObjectURL(link.href);
    },

    async sharePdf({ html }) {
      printFrame.srcdoc = html;
      document.body.append(printFrame);
    },

    async deleteCachedFiles() {
      printFrame.remove();
    },
  };
}

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
