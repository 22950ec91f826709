import { NativeModules } from 'react-native';

const nativeShare = { getConstants: () => ({}), open: jest.fn() };
NativeModules.RNShare = nativeShare;
// The library reads its native module when it is loaded.
const { shareFile } = jest.requireActual('./shareSheet');

const file = { path: '/caches/my report.pdf', mimeType: 'application/pdf' };

it('shares the file URI with its MIME type', async () => {
  nativeShare.open.mockResolvedValue({ success: true });

  await shareFile(file);

  expect(nativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: ['file:///caches/my%20report.pdf'],
      type: 'application/pdf',
    }),
  );
});

it('resolves when the sheet is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false });

  await expect(shareFile(file)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(shareFile(file)).rejects.toThrow('not_available');
});
