import { Dimensions } from 'react-native';

/** react-native-web always reports 1, in a new object after each resize. */
export function overrideFontScale(fontScale: number): void {
  function updateWindowDimensions(): void {
    Object.assign(Dimensions.get('window'), { fontScale });
  }
  updateWindowDimensions();
  Dimensions.addEventListener('change', updateWindowDimensions);
}
