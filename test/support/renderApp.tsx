import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { StoredData } from '../../src/types/storedData';
import { createFakeServices } from './fakeServices';

export async function renderApp(services = createFakeServices()) {
  await render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Library' });
  return services;
}

export function renderAppWithData(data: StoredData) {
  const services = createFakeServices();
  services.storageRepo.data = data;
  return renderApp(services);
}
