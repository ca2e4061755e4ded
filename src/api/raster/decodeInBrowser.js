export default async function decodeInBrowser(bytes) {
    const handle = await createImageBitmap(new Blob([bytes]));
    return { width: handle.width, height: handle.height, handle };
}
