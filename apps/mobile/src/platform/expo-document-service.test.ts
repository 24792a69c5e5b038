import { createExpoDocumentService } from './expo-document-service';

const mockContentsByUri = new Map<string, Uint8Array>();
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    exists: mockContentsByUri.has(uri),
    bytes: async () => mockContentsByUri.get(uri),
    delete: () => mockContentsByUri.delete(uri),
  })),
}));

const DOCUMENT = { uri: 'file:///cache/DocumentPicker/1', name: 'backup.daylio', sizeBytes: 3 };
const CONTENT = Uint8Array.of(1, 2, 3);

beforeEach(() => void mockContentsByUri.set(DOCUMENT.uri, CONTENT));

describe('readDocument', () => {
  it("deletes the picker's copy", async () => {
    await createExpoDocumentService().readDocument(DOCUMENT);

    expect(mockContentsByUri.size).toBe(0);
  });

  it('returns the content again on a second call', async () => {
    const documentService = createExpoDocumentService();
    await documentService.readDocument(DOCUMENT);

    expect(await documentService.readDocument(DOCUMENT)).toEqual(CONTENT);
  });
});
