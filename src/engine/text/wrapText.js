const UNSPACED_SCRIPT = /[\u2E80-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]/;
const NEVER_FIRST =
    /[ !%),.:;?\]}’”…、。〉》」』】〕〜々ぁぃぅぇぉっゃゅょァィゥェォッャュョ・ー！％），．：；？～]/;
const NEVER_LAST = /[$([{‘“〈《「『【〔（￥]/;
const BREAKS_AFTER = /[ \-–—]/;
// One character with its accents, or one emoji with its modifiers and joined parts.
const CHARACTER = /.(?:[\u0300-\u036F]|\uFE0F|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

function canBreakBetween(before, after) {
    if (NEVER_FIRST.test(after) || NEVER_LAST.test(before)) return false;
    return BREAKS_AFTER.test(before) || UNSPACED_SCRIPT.test(before + after);
}

/** The stretches that a line should not break, each as its characters. */
function wordsIn(paragraph) {
    const words = [];
    for (const character of paragraph.match(CHARACTER) ?? []) {
        const word = words.at(-1);
        if (!word || canBreakBetween(word.at(-1), character)) words.push([character]);
        else word.push(character);
    }
    return words;
}

function wrapParagraph(paragraph, fits) {
    const pieces = wordsIn(paragraph).flatMap((characters) => {
        const word = characters.join('');
        return fits(word.trimEnd()) ? word : characters;
    });
    const lines = [''];
    for (const piece of pieces) {
        const line = lines.pop();
        if (line === '' || piece === ' ' || fits((line + piece).trimEnd()))
            lines.push(line + piece);
        else lines.push(line, piece);
    }
    return lines.map((line) => line.trimEnd());
}

/** A text as lines for which `fits(line)` holds. Only a word too long for any line is cut. */
export default function wrapText(text, fits) {
    return text.split(/\r?\n/).flatMap((paragraph) => wrapParagraph(paragraph, fits));
}
