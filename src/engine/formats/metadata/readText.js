import { strFromU8 } from 'fflate';

/** Text as files hold it: UTF-8, or Latin-1 from older programs. */
export default function readText(bytes) {
    const text = strFromU8(bytes);
    return text.includes('\ufffd') ? strFromU8(bytes, true) : text;
}
