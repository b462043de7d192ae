import content from '../generated/content.json';

/** Parse with `contentSchema` before use. */
export const bundledContent: unknown = content;

export const CONTENT_VERSION: string = content.version;
