import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createBrowserServices} from './browserServices';
import {DevPanel} from './DevPanel';
import './styles.css';

const services = createBrowserServices();

createRoot(document.getElementById('app')!).render(<App services={services} />);

if (new URLSearchParams(location.search).get('panel') !== 'off') {
  createRoot(document.getElementById('panel')!).render(<DevPanel firebase={services.firebase} />);
}
