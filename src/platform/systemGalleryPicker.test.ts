import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { systemGalleryPicker } from './systemGalleryPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  readdir: jest.fn(async () => []),
  unlink: jest.fn(),
}));

beforeEach(() => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///caches/rn_image_picker_lib_temp_1.jpg' }],
  });
});

it('requests one photo', async () => {
  await systemGalleryPicker.pickImage();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
  });
});

it('returns the path of the picked image', async () => {
  expect(await systemGalleryPicker.pickImage()).toEqual({
    status: 'picked',
    path: '/caches/rn_image_picker_lib_temp_1.jpg',
  });
});

it('deletes only the extra copy that the library leaves', async () => {
  readdir.mockResolvedValueOnce([
    'rn_image_picker_lib_temp_1.jpg',
    'rn_image_picker_lib_temp_2.jpg',
    'report.pdf',
  ]);

  await systemGalleryPicker.pickImage();

  expect(unlink.mock.calls).toEqual([
    ['/caches/rn_image_picker_lib_temp_2.jpg'],
  ]);
});

it('reports a cancelled picker', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await systemGalleryPicker.pickImage()).toEqual({
    status: 'cancelled',
  });
});

it('reports a denied permission', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  expect(await systemGalleryPicker.pickImage()).toEqual({ status: 'denied' });
});

it('rejects on any other error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(systemGalleryPicker.pickImage()).rejects.toThrow(
    'errorCode=others',
  );
});
