import { globSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { OUTPUT_DIRECTORY } from './outputDirectory';

const STYLE = `body { background: #222; color: white; font-family: system-ui }
  img { zoom: 0.4; margin-right: 24px; vertical-align: top }`;

/** Writes a page that shows each state in one row, with an image for each phone. */
export default function writeContactSheet(): void {
  const imagePaths = globSync('*/*.png', { cwd: OUTPUT_DIRECTORY }).sort();
  const pathsByState = Map.groupBy(imagePaths, imagePath => basename(imagePath, '.png'));
  const rows = [...pathsByState].map(
    ([stateName, paths]) =>
      `<h2>${stateName}</h2>${paths.map(path => `<img src="${path}" title="${path}">`).join('')}`,
  );
  const pagePath = `${OUTPUT_DIRECTORY}/index.html`;
  writeFileSync(pagePath, `<!doctype html><style>${STYLE}</style>${rows.join('\n')}`);
  console.log(`\n${imagePaths.length} screenshots of ${rows.length} states: ${pagePath}`);
}
