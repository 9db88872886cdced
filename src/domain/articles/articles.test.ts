import {ARTICLES, countWords, FEATURED_ARTICLE_ID, getArticle, getArticleSources} from './articles';
import {ARTICLE_TOPICS} from './types';

test.each(ARTICLE_TOPICS)('has four articles about %s', topic => {
  expect(ARTICLES.filter(article => article.topic === topic)).toHaveLength(4);
});

test('has three free articles', () => {
  expect(ARTICLES.filter(({premium}) => !premium)).toHaveLength(3);
});

test('features a free article', () => {
  expect(getArticle(FEATURED_ARTICLE_ID).premium).toBe(false);
});

test('does not count Markdown markers as words', () => {
  expect(countWords('## Two words\n\n> - and **two**')).toBe(4);
});

describe.each(ARTICLES)('$id', article => {
  test('has 250 to 450 words', () => {
    expect(countWords(article.body)).toBeGreaterThanOrEqual(250);
    expect(countWords(article.body)).toBeLessThanOrEqual(450);
  });

  test('names at least one source', () => {
    expect(article.sourceIds).not.toHaveLength(0);
  });

  test('names only known sources', () => {
    expect(getArticleSources(article)).toHaveLength(article.sourceIds.length);
  });

  test('ends with a known action', () => {
    expect(['cry', 'diary', 'sleep', 'sounds', 'growth', 'help']).toContain(article.action);
  });
});
