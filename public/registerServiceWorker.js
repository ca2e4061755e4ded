// Precaching downloads every codec and font, so it starts only after the page has loaded.
window.addEventListener('load', () => navigator.serviceWorker?.register('/serviceWorker.js'));
