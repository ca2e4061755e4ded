import { registerRootComponent } from 'expo';
import App from '../App.js';
import * as realServices from '../src/api/services.js';
import PhotoLibrarySheet from './PhotoLibrarySheet.js';
import standInPhotos from './standInPhotos.js';

const services = { ...realServices, photos: standInPhotos };

function KisscutInDevelopment() {
    return (
        <>
            <App services={services} />
            <PhotoLibrarySheet />
        </>
    );
}

registerRootComponent(KisscutInDevelopment);
