import sources from '../../assets/content/sources.json';

export type Source = {
  id: string;
  publisher: string;
  subject: string;
  /** Null for a source that is known only through other publishers' summaries. */
  url: string | null;
};

export const SOURCES: Source[] = sources;
