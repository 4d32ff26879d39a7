/** Holds a directory of images for each phone in `playwright.config.mts`. */
export const OUTPUT_DIRECTORY = 'build/screenshots';
