import { baseTest } from '../../../e2e/support/app';
import { EmulatedPhone, type SafeArea } from './EmulatedPhone';
import { OUTPUT_DIRECTORY } from './outputDirectory';

export interface PhoneOptions {
  safeArea: SafeArea;
  fontScale: number | undefined;
}

export const test = baseTest.extend<PhoneOptions & { phone: EmulatedPhone }>({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [undefined, { option: true }],
  phone: async ({ page, safeArea, fontScale }, runTest, { project }) => {
    const imageDirectory = `${OUTPUT_DIRECTORY}/${project.name}`;
    await runTest(new EmulatedPhone(page, { safeArea, fontScale, imageDirectory }));
  },
});
