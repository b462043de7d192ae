import path from 'node:path';

export const SVG_DIRECTORY = path.join(__dirname, '../svg');
export const OUTPUT_DIRECTORY = path.join(__dirname, '../generated');
