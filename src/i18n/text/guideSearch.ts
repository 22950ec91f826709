import type { GuideTopic } from '../../domain/guide/guideTopics';
import { normalizeText } from '../../helpers/text.helper';
import type { Translate } from '../translation.type';

/** True when the topic's title or text contains every word of `searchText`. */
export function matchesGuideSearch(
  topic: GuideTopic,
  searchText: string,
  t: Translate,
): boolean {
  const content = normalizeText(
    `${t(`guide.topics.${topic}.title`)} ${t(`guide.topics.${topic}.text`)}`,
  );
  return normalizeText(searchText)
    .split(/[ '’]/)
    .every(word => content.includes(word));
}
