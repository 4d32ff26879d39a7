import { expect, type Page } from '@playwright/test';
import { launchScenario } from '../../../e2e/support/app';
import { showKeyboard } from '../../../e2e/support/keyboard';
import type { Scenario } from '../../scenario/Scenario';
import { findControlProblems } from './findControlProblems';

/** The duration of the longest entrance, sheet or dialog animation. */
const TRANSITION_DURATION_MS = 700;

export interface SafeArea {
  top: number;
  bottom: number;
}

interface PhoneSettings {
  safeArea: SafeArea;
  fontScale?: number;
  imageDirectory: string;
}

export class EmulatedPhone {
  private readonly portraitSize: { width: number; height: number };

  constructor(
    private readonly page: Page,
    private readonly settings: PhoneSettings,
  ) {
    this.portraitSize = page.viewportSize()!;
  }

  async launchApp(scenario: Scenario = { data: 'empty' }): Promise<void> {
    await this.setWindow(this.portraitSize, this.settings.safeArea);
    await launchScenario(this.page, { ...scenario, fontScale: this.settings.fontScale });
  }

  /** Saves `<stateName>.png`, and fails the test at its end if a control is not accessible. */
  async captureScreen(stateName: string): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_DURATION_MS);
    await this.page.screenshot({ path: `${this.settings.imageDirectory}/${stateName}.png` });
    expect.soft(await this.page.evaluate(findControlProblems), stateName).toEqual([]);
  }

  async showKeyboard(): Promise<void> {
    await showKeyboard(this.page);
  }

  async hideKeyboard(): Promise<void> {
    await this.setWindow(this.portraitSize, this.settings.safeArea);
    await this.page.evaluate(() => window.dispatchEvent(new Event('keyboardDidHide')));
  }

  async rotateToLandscape(): Promise<void> {
    const { width, height } = this.portraitSize;
    const { top, bottom } = this.settings.safeArea;
    // Only a phone with a home bar has a notch, which then insets both sides.
    const sideInset = bottom > 0 ? top : 0;
    const insets = { top: 0, bottom: Math.min(bottom, 21), left: sideInset, right: sideInset };
    await this.setWindow({ width: height, height: width }, insets);
  }

  private async setWindow(size: typeof this.portraitSize, insets: SafeArea): Promise<void> {
    await this.page.setViewportSize(size);
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
}
