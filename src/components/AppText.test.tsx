import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 1, 21],
  ['android', 2, undefined],
  ['ios', 2, 21],
])(
  'on %s at a font scale of %d, sets the line height to %s',
  (platform, fontScale, expectedLineHeight) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    render(<AppText>Fatigue</AppText>);

    const style = StyleSheet.flatten(screen.getByText('Fatigue').props.style);
    expect(style.lineHeight).toBe(expectedLineHeight);
  },
);
