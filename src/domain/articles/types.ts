export const ARTICLE_TOPICS = ['crying', 'sleep', 'feeding', 'colic'] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

/** The part of the app that the button at the end of an article opens. */
export type ArticleAction = 'cry' | 'diary' | 'sleep' | 'sounds' | 'growth' | 'help';

export type Article = {
  id: string;
  topic: ArticleTopic;
  title: string;
  premium: boolean;
  action: ArticleAction;
  sourceIds: string[];
  /** Markdown. A block quote is shown as a card. */
  body: string;
};
