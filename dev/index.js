import { registerRootComponent } from 'expo';
import App from '../App.js';
import photosSink from '../src/api/photosSink.js';
import * as real from '../src/api/services.js';
import developmentSegmenter from './developmentSegmenter.js';
import standInPhotos from './standInPhotos.js';
import SystemDialogs from './SystemDialogs.js';

const destinations = {
    kinds: [...real.destinations.kinds, 'photos'],
    open: async (kind, options) =>
        kind === 'photos' ? photosSink(standInPhotos) : real.destinations.open(kind, options),
};

const services = { ...real, destinations, photos: standInPhotos, segmenter: developmentSegmenter };

function KisscutInDevelopment() {
    return (
        <>
            <App services={services} />
            <SystemDialogs services={services} />
        </>
    );
}

registerRootComponent(KisscutInDevelopment);
