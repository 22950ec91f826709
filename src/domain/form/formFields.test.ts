import { weightKgSchema } from '../entities/profile';
import {
  makeOptional,
  shortTextSchema,
  volumeMlSchema,
} from '../entities/valueSchemas';
import {
  createDecimalField,
  createTextField,
  createWholeNumberField,
} from './formFields';

function listErrorKeys(field, text) {
  return field.safeParse(text).error?.issues.map(issue => issue.message);
}

describe('createWholeNumberField', () => {
  const volumeField = createWholeNumberField(volumeMlSchema);

  it.each([
    ['0', 0],
    ['5 000', 5000],
  ])('accepts the limit %j', (text, expectedValue) => {
    expect(volumeField.parse(text)).toBe(expectedValue);
  });

  it.each([
    ['', 'validation.required'],
    ['1,5', 'validation.wholeNumber'],
    ['-20', 'validation.wholeNumber'],
    ['5001', 'validation.volumeRange'],
  ])('rejects %j with %s', (text, expectedKey) => {
    expect(listErrorKeys(volumeField, text)).toEqual([expectedKey]);
  });

  it('reads empty optional text as null', () => {
    expect(
      createWholeNumberField(makeOptional(volumeMlSchema)).parse(' '),
    ).toBeNull();
  });

  it('rejects invalid text in an optional field', () => {
    expect(
      listErrorKeys(
        createWholeNumberField(makeOptional(volumeMlSchema)),
        'abc',
      ),
    ).toEqual(['validation.wholeNumber']);
  });
});

describe('createDecimalField', () => {
  it("applies the entity's range", () => {
    expect(listErrorKeys(createDecimalField(weightKgSchema), '524')).toEqual([
      'validation.weightRange',
    ]);
  });
});

describe('createTextField', () => {
  it('trims the text', () => {
    expect(createTextField(shortTextSchema).parse(' Sam ')).toBe('Sam');
  });

  it('treats whitespace as a missing value', () => {
    expect(listErrorKeys(createTextField(shortTextSchema), '  ')).toEqual([
      'validation.required',
    ]);
  });
});
