import { fireEvent, screen } from '@testing-library/react-native';
import type { StoredData } from '../../src/types/storedData';
import { createFakeServices } from './fakeServices';
import { renderApp } from './renderApp';

export function renderAppWithData(data: StoredData) {
  const services = createFakeServices();
  services.storageRepo.data = data;
  return renderApp(services);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openMyLists(): Promise<void> {
  await fireEvent.press(screen.getByRole('tab', { name: 'My Lists' }));
}
