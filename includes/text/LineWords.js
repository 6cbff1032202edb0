import { dotted } from './Format.js';
import { t } from './Text.js';

const NAMES_NO_PLACE = /(循環|(?:環状|循環)線|コース|ルート|[回廻]り|まわり|方面|止まり|止)[)）]?$/;

/** ○○ 行, except for a sign that names no place, such as 右回り. */
export const boundFor = headsign => (NAMES_NO_PLACE.test(headsign) ? headsign : t('bus.boundFor', { headsign }));

/** Where a direction leads, by its commonest two destinations. */
export function towardLabel(headsigns) {
    const names = headsigns.slice(0, 2).map(headsign => headsign.replace(/\s*方面$/, ''));
    const isPlace = name => !NAMES_NO_PLACE.test(name);
    const toward = (names.every(isPlace) ? [dotted(...names)] : names)
        .map(name => (isPlace(name) ? t('bus.toward', { name }) : name))
        .join('／');
    return headsigns.length > 2 ? t('timetable.andMore', { name: toward }) : toward;
}

export const lineName = line => [line.shortName, line.longName].filter(Boolean).join(' ');

export const viaAside = via => (via ? t('common.aside', { text: t('bus.via', { via }) }) : '');

export const aboutLine = (line, { via }) => dotted(line.operatorName, line.longName) + viaAside(via);

export const lineWithId = (lines, id) => lines.find(line => line.id === id);
