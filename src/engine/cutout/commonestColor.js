import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import { colorOfWord, wordsNear } from './colorWords.js';

const MOST_VOTERS = 4000;
const CANDIDATES = 12;
// Colors this close are one color with noise on it.
const NOISE = 14;

function medianColor(words) {
    const middle = words.length >> 1;
    return [0, 8, 16].map(
        (shift) => Uint8Array.from(words, (word) => word >> shift).sort()[middle],
    );
}

/**
 * The most frequent color among pixels' words. Coarse cells of color only nominate: a candidate
 * gets the vote of every pixel near it, so noise that straddles cells cannot split the vote.
 */
export default function commonestColor(words) {
    // Odd, since the words of a border alternate between its left and right sides.
    const stride = Math.ceil(words.length / MOST_VOTERS) | 1;
    const voters = words.filter((word, index) => index % stride === 0);
    const camps = Object.values(groupBy(voters, (word) => word & 0xf8f8f8))
        .sort((a, b) => b.length - a.length)
        .slice(0, CANDIDATES)
        .map((cell) => wordsNear(voters, colorOfWord(cell[cell.length >> 1]), NOISE));
    const leader = medianColor(maxBy(camps, 'length'));
    return medianColor(wordsNear(voters, leader, 2 * NOISE));
}
