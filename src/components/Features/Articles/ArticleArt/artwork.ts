import colicBackdrop from '../../../../assets/svg/article-backdrop-colic.svg';
import cryingBackdrop from '../../../../assets/svg/article-backdrop-crying.svg';
import feedingBackdrop from '../../../../assets/svg/article-backdrop-feeding.svg';
import sleepBackdrop from '../../../../assets/svg/article-backdrop-sleep.svg';
import bubblesArt from '../../../../assets/svg/article-subject-bubbles.svg';
import milkArt from '../../../../assets/svg/article-subject-milk.svg';
import solidsArt from '../../../../assets/svg/article-subject-solids.svg';
import heartsArt from '../../../../assets/svg/cry-reason-attention.svg';
import bodysuitArt from '../../../../assets/svg/cry-reason-colic.svg';
import rainCloudArt from '../../../../assets/svg/cry-reason-discomfort.svg';
import bottleArt from '../../../../assets/svg/cry-reason-hunger.svg';
import nightcapArt from '../../../../assets/svg/cry-reason-tired.svg';
import speechBubbleArt from '../../../../assets/svg/illustration-assistant.svg';
import firstAidArt from '../../../../assets/svg/illustration-disclaimer.svg';
import chartArt from '../../../../assets/svg/illustration-empty-chart.svg';
import diaryArt from '../../../../assets/svg/illustration-empty-diary.svg';
import hummingCloudArt from '../../../../assets/svg/illustration-no-cry.svg';
import shieldArt from '../../../../assets/svg/illustration-privacy.svg';
import sunArt from '../../../../assets/svg/illustration-wake-time.svg';
import moonArt from '../../../../assets/svg/illustration-welcome.svg';
import type {ArticleTopic} from '../../../../domain/articles/types';

export const BACKDROPS_BY_TOPIC: Record<ArticleTopic, string> = {
  colic: colicBackdrop,
  crying: cryingBackdrop,
  feeding: feedingBackdrop,
  sleep: sleepBackdrop,
};

/** Each subject has a transparent background, so that the backdrop shows around it. */
export const SUBJECTS_BY_ARTICLE_ID: Record<string, string> = {
  'wake-windows': nightcapArt,
  'safe-sleep': shieldArt,
  'day-and-night': sunArt,
  'sleep-sounds': hummingCloudArt,
  'crying-wont-stop': rainCloudArt,
  'how-much-crying': chartArt,
  'reading-a-cry': speechBubbleArt,
  'crying-and-illness': firstAidArt,
  'hunger-signs': bottleArt,
  'milk-amounts': milkArt,
  'getting-enough': diaryArt,
  'starting-solids': solidsArt,
  'what-is-colic': bodysuitArt,
  'colic-evenings': moonArt,
  burping: bubblesArt,
  'looking-after-you': heartsArt,
};
