/** Returns `touch(type, ...points)`, which sends a touch event with a finger at each `[x, y]`. */
export default async function createTouchScreen(page) {
    const session = await page.context().newCDPSession(page);
    return (type, ...points) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: points.map(([x, y], id) => ({ x, y, id })),
        });
}
