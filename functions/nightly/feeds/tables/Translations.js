import { plainName } from '../names/PlainText.js';

const LANGUAGES = { reading: /^ja[-_](?:hrkt|hira|kana)$/i, english: /^en(?:[-_]|$)/i };

/**
 * Reads the stops' names from either layout of translations.txt. Returns `translate(stop, language)`, where the
 * language is `reading` (kana) or `english`. It looks by stop_id, then by name, and gives '' if there is none.
 */
export async function readTranslations(archive) {
    const byId = new Map();
    const byName = new Map();
    await archive.readIfPresent('translations.txt', ['translation'], row => {
        const tag = row.get('language') || row.get('lang');
        const language = Object.keys(LANGUAGES).find(name => LANGUAGES[name].test(tag));
        if (!language) {
            return !tag && archive.report.leaveOut('translation without a language', row);
        }
        if (row.get('trans_id')) {
            byName.set(`${language} ${plainName(row.get('trans_id'))}`, row.get('translation'));
        } else if (row.get('table_name') === 'stops' && row.get('field_name') === 'stop_name') {
            const recordId = row.get('record_id');
            (recordId ? byId : byName).set(
                `${language} ${recordId || plainName(row.get('field_value'))}`,
                row.get('translation')
            );
        }
    });
    return (stop, language) =>
        byId.get(`${language} ${stop.id}`) ?? byName.get(`${language} ${plainName(stop.name)}`) ?? '';
}
