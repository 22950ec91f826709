import { convertPathToUri, convertUriToPath } from './fileUri';

it('percent-encodes each path segment', () => {
  expect(convertPathToUri('/cache/Zoé #1 100%.pdf')).toBe(
    'file:///cache/Zo%C3%A9%20%231%20100%25.pdf',
  );
});

it('decodes a file URI to a path', () => {
  expect(convertUriToPath('file:///cache/Zo%C3%A9%20%231.zip')).toBe(
    '/cache/Zoé #1.zip',
  );
});
