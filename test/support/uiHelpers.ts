import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openMyLists(): Promise<void> {
  await fireEvent.press(screen.getByRole('tab', { name: 'My Lists' }));
}

export async function moveSpeedSlider(speed: number): Promise<void> {
  const slider = screen.getByTestId('speed-slider', { includeHiddenElements: true });
  await fireEvent(slider, 'valueChange', speed);
}

/** Calls the listeners that the current test's components have added to the `AppState` mock. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: state });
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

export async function advanceMilliseconds(milliseconds: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(milliseconds));
}
