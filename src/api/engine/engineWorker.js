import './workerRuntime.js';
import { expose, transfer } from 'comlink';
import createImageEngine from '../../engine/createImageEngine.js';
import { asKisscutError } from '../../engine/KisscutError.js';
import limits from '../limits';
import raster from '../raster/raster';
import readBytes from '../readBytes';

// A timer would be slowed to 4 ms a pause; a message lets a waiting Cancel in just the same.
const { port1, port2 } = new MessageChannel();
const paused = [];
port1.onmessage = () => paused.shift()();
const pause = () => new Promise((resume) => port2.postMessage(paused.push(resume)));

const engine = createImageEngine({ raster, readBytes, pause, limits });
const running = new Map();

expose({
    open: engine.open,
    close: engine.close,
    cancel: (ticket) => running.get(ticket)?.abort(),

    async run(ticket, name, request) {
        const controller = new AbortController();
        running.set(ticket, controller);
        const onProgress = (progress) => self.postMessage({ ticket, progress });
        try {
            const result = await engine.run(name, request, {
                signal: controller.signal,
                onProgress,
            });
            return transfer({ result }, result?.bytes ? [result.bytes.buffer] : []);
        } catch (error) {
            const { code, details } = asKisscutError(error);
            return { failure: { code, details } };
        } finally {
            running.delete(ticket);
        }
    },
});
