import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFakeServices } from './fakeServices';

export async function renderApp(services = createFakeServices()) {
  await render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Library' });
  return services;
}
