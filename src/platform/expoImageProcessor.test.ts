import { unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';
import { expoImageProcessor } from './expoImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));

const { encodeJpegFile, encodeJpegDataUri } = expoImageProcessor;
const options = { maxDimensionPx: 2048, quality: 0.8 };

function mockSourceImage(width = 800, height = 600) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ base64 }) => ({
      uri: 'file:///caches/output.jpg',
      width,
      height,
      base64: base64 ? '/9j/' : null,
    })),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])(
  'limits the longer side of a %d × %d image',
  async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);

    await encodeJpegFile('/source.jpg', options);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it('does not enlarge a smaller image', async () => {
  const { context } = mockSourceImage(800, 600);

  await encodeJpegFile('/source.jpg', options);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG of the given quality without returning its bytes', async () => {
  const { image } = mockSourceImage();

  await encodeJpegFile('/source.heic', options);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
    base64: false,
  });
});

it('returns the path and dimensions of the output', async () => {
  mockSourceImage(800, 600);

  expect(await encodeJpegFile('/source.jpg', options)).toEqual({
    path: '/caches/output.jpg',
    width: 800,
    height: 600,
  });
});

it('returns a JPEG data URI', async () => {
  mockSourceImage();

  expect(await encodeJpegDataUri('/source.jpg', options)).toBe(
    'data:image/jpeg;base64,/9j/',
  );
});

it('deletes the file written for a data URI', async () => {
  mockSourceImage();

  await encodeJpegDataUri('/source.jpg', options);

  expect(unlink.mock.calls).toEqual([['/caches/output.jpg']]);
});

it('releases the native objects when saving fails', async () => {
  const { context, image } = mockSourceImage();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(encodeJpegFile('/source.jpg', options)).rejects.toThrow(
    'ENOSPC',
  );

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
