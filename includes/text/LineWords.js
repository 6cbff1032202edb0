import { unique } from '../../functions/common/Lists.js';
import { dotted, spoken } from './Format.js';
import { CATALOGUE, t } from './Text.js';

const NAMES_NO_PLACE = /(循環|(?:環状|循環)線|コース|ルート|[回廻]り|まわり|方面|止まり|止)[)）]?$/;

/** ○○ 行, except for a sign that names no place, such as 右回り. */
export const boundFor = headsign => (NAMES_NO_PLACE.test(headsign) ? headsign : t('bus.boundFor', { headsign }));

/** Where a direction leads, by its commonest two destinations. */
export function towardLabel(headsigns) {
    const names = headsigns.slice(0, 2).map(headsign => headsign.replace(/\s*方面$/, ''));
    const isPlace = name => !NAMES_NO_PLACE.test(name);
    const toward = (names.every(isPlace) ? [dotted(...unique(names.flatMap(name => name.split('・'))))] : names)
        .map(name => (isPlace(name) ? t('bus.toward', { name }) : name))
        .join('／');
    return headsigns.length > 2 ? t('timetable.andMore', { name: toward }) : toward;
}

/** A line's number and name. A name such as 3号線 has the number already. */
export const lineName = ({ shortName, longName }) =>
    longName.startsWith(`${shortName}号`) ? longName : `${shortName} ${longName}`.trim();

/** The shortest words for a line: its number, or its name where it has none. */
export const lineTag = line => line.shortName || line.longName;

/** Some operators list every main stop as a via. A row has room for the nearest, in about 30 characters. */
const shortened = via => (via.length > 32 ? via.replace(/^(.{1,30})・(?![^（]*）).*/, '$1…') : via);

export const viaLabel = via => via && t('bus.via', { via: shortened(via) });

export const viaAside = via => (via ? t('common.aside', { text: viaLabel(via) }) : '');

/** The words that BusTitle shows after its badge. */
export const signWords = ({ headsign, via }) => spoken(boundFor(headsign), viaLabel(via));

export const aboutLine = line => dotted(line.operatorName, line.longName);

/** A bare letter would say nothing in a row. */
const spelledOut = label => (/^[A-Z]-?\d*$/.test(label) ? label + t('timetable.pole') : label);

/** Which pole a bus leaves from: its label, or else where its buses go. Null at a Stop with only one. */
export const poleName = ({ pole, poleToward }) =>
    spelledOut(pole) ?? (poleToward ? t('timetable.poleToward', { toward: towardLabel([poleToward]) }) : null);

/** Several poles' labels in few words: 3・7番のりば. */
export const poleList = labels => dotted(...labels).replace(/番のりば(?=・\d)/g, '');

/** A pole of a Stop, by its label and where its buses go. */
export const poleTitle = ({ label, toward }) =>
    dotted(label, toward && (toward.length > 0 ? towardLabel(toward) : t('timetable.setDownPole'))) ||
    t('timetable.pole');

/** Says that Sunday service is assumed, if it is for any of these buses, legs or answers. */
export const holidayNote = items => items.some(item => item?.assumedHoliday) && t('timetable.assumedHoliday');

/** Why a timetable has no bus. Beside a word on `otherBuses` it speaks for its own line only. */
export const noBusTitle = (state, otherBuses) =>
    t(otherBuses && state in CATALOGUE.timetable.ofLine ? `timetable.ofLine.${state}` : `timetable.${state}`);

export const lineWithId = (lines, id) => lines.find(line => line.id === id);
