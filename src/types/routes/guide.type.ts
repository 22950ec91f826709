import type { GuideTopic } from '../../domain/guideTopics';

export type GuideParamList = {
  Guide: { topic?: GuideTopic };
};
