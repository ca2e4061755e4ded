import sumBy from 'lodash/sumBy.js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { shortHex } from '../../engine/color.js';
import { useEdit, usePipeline } from '../../state/QueueContext.js';
import { layout, useTheme } from '../../styles/theme.js';
import { fileSize, formatWithUnit } from '../../utilities/measures.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Hint from '../Hint.js';
import Label from '../Label.js';
import useAnnouncement from '../useAnnouncement.js';
import { inUnit } from './lengthUnits.js';
import Palette from './Palette.js';

const WHITE = '#FFFFFFFF';

/** What the export will hold. The last result stays in view while a new one is traced. */
export default function PathsSummary({ result, isFresh }) {
    const { t, i18n } = useTranslation();
    const theme = useTheme();
    const { edit } = useEdit();
    const unit = usePipeline('vectorize.cutLine.unit');
    const { paths, sticker, fileBytes, background, isUncut } = result ?? {};
    // Printers use no ink for white, so a white background needs no warning.
    const showsBackground = Boolean(background) && !(sticker && background === WHITE);

    const formatLength = (pixels) =>
        formatWithUnit(inUnit(pixels * sticker.mmPerPixel, unit), unit, i18n);

    function getHeadline() {
        if (!result) return t('vectorize.tracing');
        if (sticker) return t('vectorize.pieces', { count: sticker.pieceCount });
        const count = sumBy(paths, 'nodes');
        return t('vectorize.summary', { count, fileSize: fileSize(fileBytes, i18n) });
    }

    useAnnouncement(isFresh && getHeadline());

    return (
        <Card label={t('vectorize.result')}>
            <View role="status" aria-busy={!isFresh} style={[layout.row, styles.headline]}>
                <Label kind="strong" style={layout.fill}>
                    {getHeadline()}
                </Label>
                {!isFresh && (
                    <ActivityIndicator aria-label={t('vectorize.tracing')} color={theme.accent} />
                )}
            </View>
            {sticker && (
                <Hint>
                    {t('vectorize.cutSize', {
                        width: formatLength(sticker.cutSize.width),
                        height: formatLength(sticker.cutSize.height),
                    })}
                </Hint>
            )}
            {result && !sticker && <Palette colors={paths.map(({ color }) => color)} />}
            {isUncut && <Hint>{t('vectorize.uncut')}</Hint>}
            {showsBackground && (
                <>
                    <Hint>
                        {t(sticker ? 'vectorize.printed' : 'vectorize.dropped', {
                            hex: shortHex(background),
                        })}
                    </Hint>
                    <Button
                        label={t(sticker ? 'vectorize.removeBackground' : 'vectorize.keepInside')}
                        style={styles.button}
                        onPress={() => edit({ 'bg.mode': 'auto', 'bg.keepEnclosed': true })}
                    />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    headline: { minHeight: 32 },
    button: { marginVertical: 6 },
});
