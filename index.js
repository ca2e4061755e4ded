import { registerRootComponent } from 'expo';
import App from './App.js';
import * as services from './src/api/services.js';

function Kisscut() {
    return <App services={services} />;
}

registerRootComponent(Kisscut);
