import type { GuideTopic } from '../../domain/guide/guideTopics';

export type GuideParamList = {
  Guide: { topic?: GuideTopic };
};
