import Share from 'react-native-share';
import { createDeviceDocuments } from '.';

const mockDisk = new Set<string>();
const A4 = { width: 595, height: 842 };

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  async generatePDF({ fileName }) {
    const filePath = `/tmp/${fileName}.pdf`;
    mockDisk.add(filePath);
    return { filePath };
  },
}));
jest.mock('react-native-fs', () => {
  const under = folder => [...mockDisk].filter(path => path.startsWith(folder));
  return {
    CachesDirectoryPath: '/cache',
    TemporaryDirectoryPath: '/tmp',
    mkdir: async () => {},
    exists: async path => under(path).length > 0,
    readDir: async folder =>
      under(folder).map(path => ({ path, name: path.split('/').pop() })),
    unlink: async path => under(path).forEach(file => mockDisk.delete(file)),
    writeFile: async path => mockDisk.add(path),
    moveFile: async (from, to) => mockDisk.add(to).delete(from),
  };
});

const documents = createDeviceDocuments();

beforeEach(() => mockDisk.clear());

test('only the last file of each type is kept', async () => {
  for (const name of ['March', 'April']) {
    await documents.savePdf(name, '<p>', A4);
    await documents.saveWorkbook(name, '');
  }

  expect([...mockDisk]).toEqual([
    '/cache/exports/pdf/April.pdf',
    '/cache/exports/xlsx/April.xlsx',
  ]);
});

test('clearing removes exports and failed prints, and nothing else', async () => {
  await documents.saveWorkbook('March', '');
  mockDisk.add('/tmp/export-draft123.pdf').add('/tmp/photo.jpg');
  await documents.clear();

  expect([...mockDisk]).toEqual(['/tmp/photo.jpg']);
});

test('a file is shared by its encoded URI, and may be cancelled', async () => {
  await documents.share(await documents.saveWorkbook('Café', ''));

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/xlsx/Caf%C3%A9.xlsx',
    failOnCancel: false,
  });
});
