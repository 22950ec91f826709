import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { openTab } from '../userActions';
import { writePhotoFiles } from './photoFixtures';

/** Seeds `photos` with their files, and opens the Photos tab. */
export async function renderPhotosTab(photos = []) {
  const app = await renderApp({
    photos,
    prepareFakes: ({ fileSystem }) => writePhotoFiles(fileSystem, photos),
  });
  await openTab('Photos');
  return app;
}

/** Returns the labels of the photos that have `role` on the current screen. */
export function listPhotoLabels(role = 'button') {
  return screen
    .queryAllByRole(role, { name: /^Photo, / })
    .map(({ props }) => props.accessibilityLabel);
}
