function download({ name, bytes, type }) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return name;
}

export default {
    kinds: ['downloads'],
    open: async () => ({ write: download }),
};
