import BlurCard from '../styling/BlurCard.js';
import FillCard from '../styling/FillCard.js';
import MarginCard from '../styling/MarginCard.js';

export default function BackdropPanel() {
    return (
        <>
            <MarginCard />
            <FillCard />
            <BlurCard />
        </>
    );
}
