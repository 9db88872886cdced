import articles from '../../assets/content/articles.json';
import {type Source, SOURCES} from '../about/sources';
import type {Article} from './types';

export const ARTICLES = articles as Article[];

export const FEATURED_ARTICLE_ID = 'wake-windows';

const WORDS_PER_MINUTE = 200;

export function getArticle(articleId: string): Article {
  const article = ARTICLES.find(({id}) => id === articleId);
  if (!article) {
    throw new Error(`Unknown articleId "${articleId}"`);
  }
  return article;
}

export function getArticleSources({sourceIds}: Article): Source[] {
  return SOURCES.filter(({id}) => sourceIds.includes(id));
}

/** Markdown markers such as `##` and `-` are not words. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter(token => /\w/.test(token)).length;
}

export function estimateReadingMinutes({body}: Article): number {
  return Math.ceil(countWords(body) / WORDS_PER_MINUTE);
}
