export function PhotosScreen(): null {
  return null;
}
