import { blocksIn, unlessDamaged } from './carriers.js';
import { exifCredits } from './exif.js';
import { pngTextCredits } from './inPng.js';
import { iptcCredits, iptcIn } from './iptc.js';
import { xmpCredits } from './xmp.js';

const MOST_LETTERS = 2000;
// As EXIF, XMP and IPTC write it: 2024:05:06 07:08:09, 2024-05-06T07:08:09.5+02:00, 20240506 070809.
const MOMENT =
    /^([12]\d{3})\D?(\d\d)\D?(\d\d)(?:[ T](\d\d):?(\d\d):?(\d\d)?[.\d]* ?(?:([+-]\d\d):?(\d\d))?)?/;

const tidy = (text = '') => text.slice(0, MOST_LETTERS).split('\0').join(' ').trim();

function asExifMoment([, year, month, day, hour = '00', minute = '00', second = '00', ...zone]) {
    return {
        capturedAt: `${year}:${month}:${day} ${hour}:${minute}:${second}`,
        timeZone: zone[0] && zone.join(':'),
    };
}

/** All that a new file takes from the old: `{ author, copyright, capturedAt, timeZone }`. */
export default function readCredits(bytes, header) {
    const { xmp, resources, iptc, texts, exif: exifInText } = blocksIn(bytes, header.format);
    const exif = header.exif ?? exifInText;
    const sources = [
        () => exif && exifCredits(exif),
        () => xmp && xmpCredits(xmp),
        () => iptcCredits(iptc ?? (resources && iptcIn(resources))),
        () => texts && pngTextCredits(texts),
    ].map(unlessDamaged);
    const all = (name) => sources.map((source) => tidy(source?.[name]));
    const moment = all('capturedAt')
        .map((text) => text.match(MOMENT))
        .find(Boolean);
    return {
        author: all('author').find(Boolean),
        copyright: all('copyright').find(Boolean),
        ...(moment && asExifMoment(moment)),
    };
}
