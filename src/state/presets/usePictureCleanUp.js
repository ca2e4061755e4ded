import noop from 'lodash/noop.js';
import { nanoid } from 'nanoid/non-secure';
import { useEffect } from 'react';
import { useServices } from '../ServicesContext.js';
import presetPictures from './presetPictures.js';

const PREFIX = 'window-';

/** At launch, removes the pictures that no preset uses, unless another window's queue might. */
export default function usePictureCleanUp() {
    const services = useServices();
    useEffect(() => {
        const own = PREFIX + nanoid();
        const isOther = (name) => name.startsWith(PREFIX) && name !== own;
        services.appWindow
            .heldNames()
            .then((names) => names.some(isOther) || presetPictures(services).removeUnused())
            // What is left goes at the next launch.
            .catch(noop);
        return services.appWindow.hold(own);
    }, [services]);
}
