import { en } from './en';
import { fr } from './fr';
import { createLocalization } from './localization';

/** Replaces each text with its sorted placeholder names. A plural form may omit `count`. */
function mapToPlaceholders(node) {
  if (typeof node === 'string') {
    const names = new Set(node.match(/(?<={{)\w+/g));
    names.delete('count');
    return [...names].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, mapToPlaceholders(child)]),
  );
}

it('uses the same placeholders in French as in English', () => {
  expect(mapToPlaceholders(fr)).toEqual(mapToPlaceholders(en));
});

it.each([
  ['system', ['de-CH', 'fr-CH', 'en-GB'], 'fr-CH'],
  ['system', ['de-CH'], 'en-CH'],
  ['en', ['fr-CH'], 'en-CH'],
])(
  'resolves the preference %s on a phone set to %j as %s',
  (preference, languageTags, expectedTag) => {
    const settings = { languageTags, countryCode: 'CH', uses24HourClock: true };

    expect(createLocalization(preference, settings).localeTag).toBe(
      expectedTag,
    );
  },
);

it('uses no-break spaces around French punctuation', () => {
  expect(JSON.stringify(fr).match(/\S+ [:;?!%»]|« \S+/g)).toBeNull();
});

it('starts a French day in lower case after a colon', () => {
  const { t } = createLocalization('fr', { countryCode: 'FR' });

  expect(t('agenda.form.nextReminder', { when: 'Demain à 08:00' })).toBe(
    'Prochain rappel\u00a0: demain à 08:00',
  );
});
