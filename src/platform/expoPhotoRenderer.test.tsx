import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { expoPhotoRenderer } from './expoPhotoRenderer';

jest.mock('expo-image', () => ({
  Image: Object.assign(jest.fn(), { clearMemoryCache: jest.fn() }),
}));

const { PhotoView } = expoPhotoRenderer;

function renderPhoto(props = {}) {
  render(<PhotoView path="/data/photos/1.jpg" {...props} />);
  return { imageProps: Image.mock.lastCall[0] };
}

it('loads the photo by file URI', () => {
  const { imageProps } = renderPhoto();

  expect(imageProps.source).toEqual({ uri: 'file:///data/photos/1.jpg' });
});

it('keeps the photo out of the disk cache', () => {
  const { imageProps } = renderPhoto();

  expect(imageProps.cachePolicy).toBe('memory');
});

it('decodes a photo at the size of its view by default', () => {
  const { imageProps } = renderPhoto();

  expect(imageProps.allowDownscaling).toBe(true);
});

it('decodes every pixel of a full-resolution photo', () => {
  const { imageProps } = renderPhoto({ isFullResolution: true });

  expect(imageProps.allowDownscaling).toBe(false);
});

it('reports a load error', () => {
  const onError = jest.fn();

  renderPhoto({ onError }).imageProps.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('clears the memory cache', async () => {
  await expoPhotoRenderer.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});
