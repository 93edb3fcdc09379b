import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createAppControls, type AppControls} from '../appControls';
import {createBrowserServices} from './browserServices';
import {DevPanel} from './DevPanel';
import './styles.css';

declare global {
  interface Window {
    appControls: AppControls;
  }
}

const services = createBrowserServices();
window.appControls = createAppControls(services.firebase.auth);

createRoot(document.getElementById('app')!).render(<App services={services} />);

if (new URLSearchParams(location.search).get('panel') !== 'off') {
  createRoot(document.getElementById('panel')!).render(<DevPanel firebase={services.firebase} />);
}
