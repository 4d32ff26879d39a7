import { createRoot } from 'react-dom/client';
import App from '../App';
import { previewServices } from './previewServices';

createRoot(document.getElementById('root')!).render(<App services={previewServices} />);
