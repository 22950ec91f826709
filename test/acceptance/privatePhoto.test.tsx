import { listPhotoLabels, renderPhotosTab } from '../photos/photosDriver';
import { pressButton } from '../userActions';

async function takePhoto() {
  const app = await renderPhotosTab();
  await pressButton('Take a photo');
  await pressButton('Take photo');
  await pressButton('Save');
  return app;
}

describe('acceptance check 8: a photo taken in the Photos tab', () => {
  it('appears in the grid', async () => {
    await takePhoto();

    expect(listPhotoLabels()).toEqual(['Photo, 10 Feb 2027, 14:30']);
  });

  it('has one file on the device, in the private data directory', async () => {
    const { fileSystem } = await takePhoto();

    expect(fileSystem.listFilePaths()).toEqual([
      expect.stringMatching(/^\/data\/photos\/[\w-]+\.jpg$/),
    ]);
  });
});
