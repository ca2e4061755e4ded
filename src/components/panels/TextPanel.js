import BandCard from '../styling/BandCard.js';
import WatermarkCard from '../styling/WatermarkCard.js';

export default function TextPanel() {
    return (
        <>
            <BandCard band="title" />
            <BandCard band="caption" />
            <WatermarkCard />
        </>
    );
}
